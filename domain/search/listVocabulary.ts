function splitWords(text: string): string[] {
  return text.split(/\s+/);
}

const NUMBER_SPELLINGS: [number, string][] = [
  [0.25, 'quarter'],
  [0.5, 'half aadha adha aadhi adhi aadhe adhe aada आधा आधी आधे हाफ'],
  [0.75, 'paun pauna pona पौन पौना'],
  [1, 'one a an ek एक वन'],
  [1.5, 'dedh ded derh dhed डेढ़ डेढ डेड़'],
  [2, 'two do दो टू'],
  [2.5, 'dhai dhaai dhayi adhai ढाई अढ़ाई'],
  [3, 'three teen तीन थ्री'],
  [4, 'four char chaar चार फोर'],
  [5, 'five panch paanch pach पांच पाँच फाइव'],
  [6, 'six chhe che chhah chah cheh छह छः छे छ सिक्स'],
  [7, 'seven saat सात सेवन'],
  [8, 'eight aath ath आठ एट'],
  [9, 'nine nau नौ नाइन'],
  [10, 'ten das dus दस टेन'],
  [11, 'eleven gyarah gyara ग्यारह'],
  [12, 'twelve barah baarah बारह'],
  [15, 'fifteen pandrah pandra पंद्रह पन्द्रह'],
  [20, 'twenty bees bis बीस'],
  [24, 'chaubis chaubees चौबीस'],
  [25, 'pachis pachees pacchis पच्चीस'],
  [30, 'thirty tees तीस'],
  [40, 'forty chalis चालीस'],
  [50, 'fifty pachas pachaas पचास'],
  [100, 'hundred sau सौ'],
];

/** Hindi prefixes that shift the next number, or 1 if none follows: "sawa do" is 2.25. */
const OFFSET_SPELLINGS: [number, string][] = [
  [0.25, 'sawa sava सवा'],
  [0.5, 'sadhe saadhe sade साढ़े साढे'],
  [-0.25, 'paune pone पौने'],
];

function indexBySpelling(entries: [number, string][]): Map<string, number> {
  return new Map(
    entries.flatMap(([value, words]) => splitWords(words).map((word) => [word, value] as const)),
  );
}

export const NUMBER_WORDS = indexBySpelling(NUMBER_SPELLINGS);
export const OFFSET_WORDS = indexBySpelling(OFFSET_SPELLINGS);

/** A quarter of a kilogram or litre, and also a bread roll. */
export const PAV_WORDS = new Set(splitWords('pav paav pao paao pau paw पाव'));
export const CURRENCY_WORDS = new Set(splitWords('₹ rs rupee rupees rupay rupaye rupye रुपये रुपए रु'));
/** After digits, these name a pack by its price: "10 wala". */
export const PRICE_SUFFIXES = new Set(splitWords('wala wali wale वाला वाली वाले'));
export const MULTIPLICATION_SIGNS = new Set(splitWords('x × *'));
export const SEPARATORS = new Set(splitWords(', ; । | + & and aur और तथा'));

/** Politeness and request verbs, which name no item. */
export const FILLER_WORDS = new Set(
  splitWords(`please pls plz kindly send bring get give i me need want also some about of
    add buy order qty quantity urgent urgently today thanks hi hello namaste sir uncle
    la le lo lena lao laana aana aao laiye dijiyega dijie dijiyo bhejdena chaiye chahie aaj abhi
    ला ले लो लेना लाओ आना आओ लाइए दीजिये दीजिएगा भेजिये चाहिये आज अभी नमस्ते अंकल प्लीज
    bhaiya bhaiyya bhai mujhe bhej bhejo bhejna bhejiye bhejdo de dena dedo dijiye lana chahiye bhi
    achha achhi achhe accha acchi acche jaldi lagbhag bhar thoda thodi wala wali wale ka ki ke
    कृपया भैया भाई मुझे भेज भेजो भेजना भेजिए दे देना दीजिए लाना चाहिए भी
    अच्छा अच्छी अच्छे जल्दी लगभग भर थोड़ा थोड़ी वाला वाली वाले का की के`),
);

/** After one of these verbs, "do" is an auxiliary verb and not the number 2. */
export const VERBS_BEFORE_DO = new Set(splitWords('bhej de la भेज दे ला'));

/** These join the names on either side into one: "aam ka achar", "nimbu wala sabun". */
export const LINKING_WORDS = new Set(splitWords('ka ki ke wala wali wale का की के वाला वाली वाले'));
/** Beside a dish, these number words name a portion. */
export const PORTION_WORDS = new Set(splitWords('half हाफ'));
