import { MAX_QUANTITY } from '@/domain/limits';
import { matchLineToItem } from '@/domain/search';

test.each([
  ['aloo', 1],
  ['2 kg aloo', 8],
  ['aloo 2kg', 8],
  ['two kilos aloo', 8],
  ['२ किलो आलू', 8],
  ['aadha kilo aloo', 2],
  ['pav aloo', 1],
  ['teen pav aloo', 3],
  ['sawa kilo aloo', 5],
  ['sawa do kilo aloo', 9],
  ['paune do kilo aloo', 7],
  ['डेढ़ किलो आलू', 6],
  ['dhai kilo aloo', 10],
  ['dhai sau gram aloo', 1],
  ['saadhe saat sau gram aloo', 3],
  ['do sau pachas gram aloo', 1],
  ['two hundred and fifty grams aloo', 1],
  ['1/2 kg aloo', 2],
  ['½ kg aloo', 2],
  ['1½ kg aloo', 6],
  ['.5 kg aloo', 2],
  ['aloo 1 kg 250 g', 5],
  ['aloo 500', 2],
])('%s is %i of 250 g', (line, quantity) => {
  expect(matchLineToItem(line, { name: 'Potato', unit: '250 g' })).toMatchObject({
    quantity,
    issue: null,
  });
});

test.each([
  ['ek darjan ande', 'Eggs', '6 pcs', 2],
  ['12 ande', 'Eggs (6 pcs)', '1 box', 2],
  ['12 ande', 'Eggs', 'pack of 6', 2],
  ['10 kg atta', 'Atta 5 kg', '1 packet', 2],
  ['doodh 2 packet', 'Milk', '500 ml', 2],
  ['doodh 4 x 500 ml', 'Milk', '1 litre', 2],
  ['1 kilo doodh', 'Milk', '500 ml pouch', 2],
  ['ek plate momos', 'Momos', 'half plate', 2],
  ['parle g ₹10 wala 3', 'Parle-G', '1 packet', 3],
  ['parle g 10 wala 3', 'Parle-G', '1 packet', 3],
])('%s of %s (%s) is %i', (line, name, unit, quantity) => {
  expect(matchLineToItem(line, { name, unit })).toMatchObject({ quantity, issue: null });
});

test.each([
  ['1.2 kg aloo', 1, 'amount_rounded'],
  ['100 g aloo', 1, 'amount_rounded'],
  ['0 kg aloo', 1, 'amount_rounded'],
  ['500 kg aloo', MAX_QUANTITY, 'quantity_capped'],
  ['6 aloo', 1, 'unit_mismatch'],
  ['20 rupaye ka aloo', 1, 'unit_mismatch'],
])('%s is %i of 1 kg with the issue %s', (line, quantity, issue) => {
  expect(matchLineToItem(line, { name: 'Potato', unit: '1 kg' })).toMatchObject({
    quantity,
    issue,
  });
});

test('does not read a count of eggs as a count of boxes', () => {
  expect(matchLineToItem('ek darjan ande', { name: 'Eggs', unit: '1 box' })).toMatchObject({
    quantity: 1,
    issue: 'unit_mismatch',
  });
});
