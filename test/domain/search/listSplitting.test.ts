import { splitShoppingList } from '@/domain/search';

test.each([
  ['commas', 'aloo,pyaz, doodh', ['aloo', 'pyaz', 'doodh']],
  ['line breaks', 'aloo\r\n\npyaz', ['aloo', 'pyaz']],
  ['conjunctions', 'aloo aur pyaz और दूध and bread', ['aloo', 'pyaz', 'दूध', 'bread']],
  ['numbered rows', '1. aloo\n2) pyaz\n3.doodh', ['aloo', 'pyaz', 'doodh']],
  ['numbering in one row', '1. aloo 2 kg 2. pyaz', ['aloo 2 kg', 'pyaz']],
  ['unpunctuated numbering', '1 aloo 2 kg\n2 pyaz 1 kg', ['aloo 2 kg', 'pyaz 1 kg']],
  [
    'numbering that touches the amount',
    '1.2 kg aloo\n2.1 kg pyaz\n3.doodh',
    ['2 kg aloo', '1 kg pyaz', 'doodh'],
  ],
  ['decimal amounts', '1.5 kg aloo\n2.5 kg pyaz', ['1.5 kg aloo', '2.5 kg pyaz']],
  ['counts that resemble numbering', '1 bread\n2 doodh', ['1 bread', '2 doodh']],
  ['bullets', '- aloo\n• pyaz', ['aloo', 'pyaz']],
  ['a copied chat', '[08/01, 9:15 am] Maa: aloo\n[08/01, 9:16 am] Maa: pyaz', ['aloo', 'pyaz']],
  ['an exported chat', '08/01/27, 09:15 - Maa: aloo', ['aloo']],
  ['dictation with amounts first', 'do kilo aloo ek kilo pyaz', ['do kilo aloo', 'ek kilo pyaz']],
  ['dictation with amounts last', 'आलू दो किलो प्याज एक किलो', ['आलू दो किलो', 'प्याज एक किलो']],
  ['dictation in mixed order', '2 kg aloo doodh 2 packet', ['2 kg aloo', 'doodh 2 packet']],
  [
    'long dictation in mixed order',
    '2 kg aloo आधा किलो टमाटर doodh 2 packet ek darjan ande',
    ['2 kg aloo', 'आधा किलो टमाटर', 'doodh 2 packet', 'ek darjan ande'],
  ],
  [
    'dictation without amounts',
    'aloo pyaz hari mirch doodh',
    ['aloo', 'pyaz', 'hari mirch', 'doodh'],
  ],
  ['two dictated goods', 'doodh dahi', ['doodh', 'dahi']],
  ['dictated brands', 'amul doodh maggi tata namak', ['amul doodh', 'maggi', 'tata namak']],
  ['dictated dishes', 'palak paneer butter naan', ['palak paneer', 'butter naan']],
  ['a separable phrase in an enumeration', 'milk bread eggs', ['milk', 'bread', 'eggs']],
  ['an enumeration with a compound', 'cheeni mango pickle', ['cheeni', 'mango pickle']],
  ['a misspelt enumeration', 'tomato onoin', ['tomato', 'onoin']],
  ['an amount after a comma', 'aloo, 2 kg, pyaz', ['aloo, 2 kg', 'pyaz']],
  ['blank text', ' \n, ', []],
])('splits %s', (_, text, expected) => {
  expect(splitShoppingList(text)).toEqual(expected);
});

test.each([
  'one and a half kg aloo',
  'Head & Shoulders',
  'aashirvaad 5 kg atta',
  'aloo 2 kg bade wale',
  'badam doodh',
  'aloo paratha',
  'aloo gobhi',
  'aloo matar',
  'palak paneer',
  'ginger garlic paste',
  'butter chicken',
  'aloo pyaz paratha',
  'chawal ka sirka',
  'maggi ketchup',
  'milk bread',
  'chicken do pyaza',
  '2 packet doodh 500 ml',
  'aloo bhej do',
])('keeps %s as one line', (text) => {
  expect(splitShoppingList(text)).toEqual([text]);
});
