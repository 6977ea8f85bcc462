import { expect, test } from '@jest/globals';

import { readPastedText } from './helpers';

test.each([
  ['Aloo 1 kg - 40', 'Aloo', 4000, '1 kg'],
  ['2. टमाटर ₹25/किलो', 'टमाटर', 2500, '1 kg'],
  ['Potato (1 kg): ₹40', 'Potato', 4000, '1 kg'],
  ['Rice, basmati (small bag): ₹1,090.50', 'Rice, basmati', 109_050, 'small bag'],
  ['Ghee 1 ltr - 1,250', 'Ghee', 125_000, '1 litre'],
  ['🥕 *Gajar* 1/2 kg 20', 'Gajar', 2000, '500 g'],
  ['1 kg Chini 44', 'Chini', 4400, '1 kg'],
  ['प्याज 30 रुपये किलो', 'प्याज', 3000, '1 kg'],
  ['Chicken 65 - 180', 'Chicken 65', 18_000, '1 piece'],
  ['Soap 4 x 100 g - 120', 'Soap 4 x 100 g', 12_000, '1 piece'],
  ['[08/01, 9:15 am] Ramesh: Dahi 400g Rs.35/-', 'Dahi', 3500, '400 g'],
  ['Aloo\t1 kg\t40', 'Aloo', 4000, '1 kg'],
  ['Aloo, 40, 1 kg', 'Aloo', 4000, '1 kg'],
])('reads %j', async (line, name, price, unit) => {
  expect((await readPastedText([line])).items).toEqual([{ name, price, unit, category: '' }]);
});

test.each([
  ['missing_price', 'Adrak 250 g'],
  ['missing_price', 'Adrak 1/2 kg'],
  ['missing_price', 'Sharma Sabzi 8 Jan 2027'],
  ['missing_price', 'Free delivery above ₹500'],
  ['invalid_price', 'Pyaz 30-40'],
  ['invalid_price', 'Aloo 40 Pyaz 30'],
  ['invalid_price', 'Aloo ₹40, Pyaz ₹30'],
])('reports %s for %j', async (reason, line) => {
  expect((await readPastedText([line])).skipped).toEqual([{ row: 1, reason, text: line }]);
});
