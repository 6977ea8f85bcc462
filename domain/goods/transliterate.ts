function parseLetterTable(table: string): Map<string, string> {
  return new Map(table.split(/\s+/).map((entry) => [entry.charAt(0), entry.slice(1)]));
}

const CONSONANTS = parseLetterTable(
  `कk खkh गg घgh ङn चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn
   पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh`,
);
const VOWELS = parseLetterTable('अa आaa इi ईi उu ऊu ऋri एe ऐai ओo औau ऑo ऍe');
const VOWEL_SIGNS = parseLetterTable('ाa िi ीi ुu ूu ृri ेe ैai ोo ौau ॉo ॅe ्');
const NASAL_SIGNS = ['ं', 'ँ'];

interface Syllable {
  consonant: string;
  vowel: string;
  hasInherentVowel: boolean;
  isNasal: boolean;
}

function splitSyllables(word: string): Syllable[] {
  const syllables: Syllable[] = [];
  for (const letter of word) {
    const previous = syllables[syllables.length - 1];
    const consonant = CONSONANTS.get(letter);
    const vowel = VOWELS.get(letter);
    const vowelSign = VOWEL_SIGNS.get(letter);
    if (consonant) {
      syllables.push({ consonant, vowel: 'a', hasInherentVowel: true, isNasal: false });
    } else if (vowel) {
      syllables.push({ consonant: '', vowel, hasInherentVowel: false, isNasal: false });
    } else if (previous && vowelSign !== undefined) {
      previous.vowel = vowelSign;
      previous.hasInherentVowel = false;
    } else if (previous && NASAL_SIGNS.includes(letter)) {
      previous.isNasal = true;
    }
  }
  return syllables;
}

/** Applies Hindi schwa deletion: an inherent vowel is silent word-finally and in VC_CV. */
function deleteSchwas(syllables: Syllable[]): void {
  for (let index = syllables.length - 1; index > 0; index--) {
    const syllable = syllables[index];
    if (!syllable?.hasInherentVowel || syllable.isNasal) continue;
    const next = syllables[index + 1];
    if (!next || (syllables[index - 1]?.vowel && next.consonant && next.vowel)) syllable.vowel = '';
  }
}

/** Returns the informal Roman spelling of a Devanagari `word`: "अदरक" becomes "adrak". */
export function transliterateWord(word: string): string {
  const syllables = splitSyllables(word);
  deleteSchwas(syllables);
  return syllables
    .map(({ consonant, vowel, isNasal }) => consonant + vowel + (isNasal ? 'n' : ''))
    .join('');
}
