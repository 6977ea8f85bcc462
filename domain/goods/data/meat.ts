import type { GoodsTable } from './goodsTable';

export const MEAT_TABLES: GoodsTable[] = [
  {
    category: 'eggs',
    storeTypes: ['general', 'meat'],
    rows: [
      ['Eggs', 'अंडे', '1 piece', 'anda, ande, एग, murgi anda, murgi ande, chicken eggs'],
      ['Country Eggs', 'देसी अंडे', '1 piece', 'desi anda, desi eggs', null, 'Eggs'],
    ],
  },
  {
    category: 'chicken',
    storeTypes: ['meat'],
    rows: [
      ['Chicken', 'चिकन', '500 g', 'murga, murgi, murgh, broiler'],
      ['Chicken Curry Cut', 'चिकन करी कट', '500 g', 'curry cut chicken', null, 'Chicken'],
      ['Boneless Chicken', 'बोनलेस चिकन', '500 g', 'bina haddi chicken', null, 'Chicken'],
      ['Chicken Breast', 'चिकन ब्रेस्ट', '500 g', 'murga seena'],
      [
        'Chicken Legs',
        'चिकन लेग',
        '500 g',
        'chicken drumstick, tangdi, leg piece, chicken leg piece',
      ],
      ['Chicken Wings', 'चिकन विंग्स', '500 g', 'wings chicken'],
      ['Chicken Mince', 'चिकन कीमा', '500 g', 'chicken keema', null, 'Mince'],
      ['Chicken Liver', 'चिकन कलेजी', '250 g', 'chicken kaleji', null, 'Liver'],
      [
        'Country Chicken',
        'देसी मुर्गा',
        '1 kg',
        'desi chicken, desi murgi, देसी चिकन',
        null,
        'Chicken',
      ],
    ],
  },
  {
    category: 'mutton',
    storeTypes: ['meat'],
    rows: [
      ['Mutton', 'मटन', '500 g', 'gosht, bakra, goat meat, meat, मीट, bakre meat'],
      ['Mutton Curry Cut', 'मटन करी कट', '500 g', 'goat curry cut', null, 'Mutton'],
      ['Boneless Mutton', 'बोनलेस मटन', '500 g', 'bina haddi mutton', null, 'Mutton'],
      ['Mutton Mince', 'मटन कीमा', '500 g', 'mutton keema', null, 'Mince'],
      ['Mutton Liver', 'मटन कलेजी', '250 g', 'mutton kaleji', null, 'Liver'],
      ['Mutton Chops', 'मटन चाप', '500 g', 'mutton chaap'],
      ['Mutton Trotters', 'पाया', '4 pieces', 'paya, mutton paya'],
    ],
  },
  {
    category: 'fish',
    storeTypes: ['meat'],
    rows: [
      ['Rohu', 'रोहू', '1 kg', 'rohu machli', null, 'Fish'],
      ['Catla', 'कतला', '1 kg', 'katla machli', null, 'Fish'],
      ['Prawns', 'झींगा', '250 g', 'jhinga, shrimp', 'shrimp'],
      ['Pomfret', 'पापलेट', '500 g', 'paplet', null, 'Fish'],
      ['Seer Fish', 'सुरमई', '500 g', 'surmai, king fish', null, 'Fish'],
      ['Mackerel', 'बांगड़ा', '500 g', 'bangda', null, 'Fish'],
      ['Hilsa', 'हिलसा', '500 g', 'ilish', null, 'Fish'],
      ['Basa', 'बासा', '500 g', 'basa fillet', null, 'Fish'],
      ['Sardine', 'तारली', '500 g', 'tarli, pedvey', null, 'Fish'],
      ['Catfish', 'मांगुर', '500 g', 'magur', null, 'Fish'],
      ['Tilapia', 'तिलापिया', '500 g', 'tilapia machli', null, 'Fish'],
      ['Indian Salmon', 'रावस मछली', '500 g', 'rawas fish, salmon', null, 'Fish'],
      ['Crab', 'केकड़ा', '500 g', 'kekda', 'crab'],
    ],
  },
];
