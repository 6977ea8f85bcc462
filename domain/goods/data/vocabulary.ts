// Model-written words that occur in item names beside the starter goods. Within an entry, commas
// separate synonyms, and the first synonym supplies the id.

/** Families of ingredients. The name alone does not identify one good. */
export const INGREDIENT_FAMILIES = [
  'dal, lentils',
  'oil, tel, ऑयल',
  'chilli, mirch, mirchi',
  'chana, chane',
  'masala, masale, spices',
  'fish, machli, machhi, machali, फिश',
  'mince, keema',
  'liver, kaleji',
  'flour',
  'powder, पाउडर',
  'paste, पेस्ट',
  'seeds, beej',
  'cream, क्रीम',
  'batter',
];

/** Families of prepared products. An ingredient named beside one is only its flavour. */
export const PRODUCT_FAMILIES = [
  'chips, crisps',
  'sauce, सॉस',
  'biryani, biriyani',
  'paratha, parathe, parantha',
  'dosa',
  'chutney, चटनी',
  'soup, सूप',
  'shake, milkshake, शेक',
  'drink, ड्रिंक',
  'syrup',
  'wafers',
  'halwa',
  'roll',
  'kebab, kabab',
  'paper',
  'cleaner',
  'conditioner',
  'freshener',
  'kewra water, keora water',
  'tonic water',
  'mouthwash',
  'baby food, cerelac',
  'insect killer',
  'rat poison, rat kill, rat killer',
];

/** Brands that people say in place of a good, by the id of that good. */
export const BRANDS_BY_GOOD_ID: Record<string, string[]> = {
  noodles: ['maggi, मैगी, maggie', 'yippee'],
  biscuits: [
    'parle g, parle ji',
    'good day, गुड डे',
    'marie, marie gold, मैरी',
    'oreo',
    'hide and seek',
    '50 50',
    'monaco',
    'bourbon',
    'milk bikis',
  ],
  'potato-chips': ['lays, लेज़'],
  namkeen: ['kurkure'],
  chocolate: ['dairy milk, डेयरी मिल्क', 'kit kat, किटकैट', '5 star, five star'],
  'cold-drink': [
    'coca cola, coke',
    'pepsi',
    'thums up, thumbs up, थम्स अप',
    'sprite, स्प्राइट',
    '7 up, seven up',
    'fanta',
    'limca',
  ],
  'fruit-juice': ['frooti', 'maaza'],
  'drinking-water': ['bisleri'],
  'malt-drink': ['horlicks', 'bournvita, बोर्नविटा'],
  tea: ['red label, रेड लेबल'],
  coffee: ['nescafe'],
  toothpaste: ['colgate, कोलगेट', 'pepsodent', 'close up'],
  'bath-soap': ['lux, लक्स', 'lifebuoy, लाइफबॉय', 'santoor', 'godrej no 1'],
  shampoo: ['head and shoulders', 'clinic plus'],
  'sanitary-pads': ['whisper', 'stayfree'],
  diapers: ['pampers', 'huggies'],
  'detergent-powder': ['surf, surf excel, सर्फ, सर्फ एक्सेल', 'tide', 'ariel', 'nirma'],
  'dishwash-bar': ['vim, vim bar'],
  'dishwash-liquid': ['vim liquid, vim gel'],
  'toilet-cleaner': ['harpic'],
  'floor-cleaner': ['lizol'],
  'mosquito-repellent': ['all out, ऑल आउट', 'good knight, good night, गुड नाइट'],
};

/** Brands that sell many goods. */
export const MANUFACTURERS = [
  'amul',
  'tata',
  'mother dairy, मदर डेयरी',
  'milky mist',
  'aashirvaad, ashirwad',
  'fortune, फॉर्च्यून',
  'britannia, ब्रिटानिया',
  'nestle',
  'cadbury, कैडबरी',
  'haldiram',
  'patanjali',
  'dabur, डाबर',
  'everest, एवरेस्ट',
  'dettol, डेटॉल',
  'chings, chings secret',
  ...'mtr mdh knorr kissan godrej saffola sunfeast'.split(' '),
];

/** Variants that a customer receives only by naming them. */
export const SPECIALTIES = [
  'baby',
  'lactose free',
  'sugar free',
  'diet',
  'skimmed, slim',
  'instant mix, dessert mix, spice mix',
  'flavoured, flavored',
  'soya, soy',
  'dog',
  'pet food',
  'brown, ब्राउन',
  'dry, dried, sukha, sukhi, sukhe',
  'multigrain, multi grain',
  'gluten free',
  'hot and sour',
  'cow dung',
  'rim block',
  'aloe vera',
  ...'sushi jasmine arborio udon jowar singhara kuttu demerara icing seasoning premix'.split(' '),
];

/** Meat and fish outside the starter goods. */
export const NON_VEGETARIAN_SPECIALTIES = [
  'non veg, नॉन वेज',
  ...'pork ham bacon beef lamb duck turkey tuna squid seafood sausage salami pepperoni'.split(' '),
];

/** Words that narrow a good without making it a different good. */
export const DESCRIPTORS = [
  'red, lal',
  'green, hara, hari, hare',
  'yellow, peela, peeli',
  'white, safed',
  'black, kala, kali, kale',
  'small, chhota, chhoti, chhote, mini',
  'big, bada, badi, bade, large',
  'whole, sabut, khada',
  'local, desi, country',
  'cow, gaay',
  'buffalo, bhains',
  'new, naya, naye',
  'thick, mota, moti',
  'thin, patla, barik, fine',
  'washed, dhuli',
  'full, फुल',
  'half, हाफ',
  'veg, vegetable, veggie, वेज',
  'eggless, egg free',
  'mixed',
  'sona masoori, sona masouri',
  'boneless, बोनलेस',
  'iodised, iodized',
  'pasteurised, pasteurized',
  'alphonso, hapus',
  'nashik',
  '2 minute',
  'hot and sweet',
  'cream and onion',
  'fruit and nut',
  ...`hybrid organic medium imported homogenised toned salted unsalted unpolished split peeled frozen skinless cleaned cut
    sliced slices cubes gold classic original instant chakki robusta button kashmiri shimla kinnaur nagpur ooty
    pahadi dasheri safeda chitra kolam seedless`.split(/\s+/),
];

/** Words that do not affect which good a name denotes. */
export const NEUTRAL_WORDS = [
  'fresh, taza, taze, tazi, फ्रेश',
  'loose, khula, khuli',
  'pure, shuddh',
  'plain, sada',
  'leaves, patte, patta',
  'wala, wali, wale',
  'packet, pack, pouch, पैकेट',
  'ripe, paka, pake, paka hua, pake hue',
  'bag, thaili, bori',
  'box, dabbe, dibbi',
  ...'premium special regular natural farm quality bottle jar tin tray tube sachet bar bunch tetra'.split(
    ' ',
  ),
];
