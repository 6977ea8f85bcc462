import { describe, expect, test } from '@jest/globals';

import { readCsv } from './helpers';

describe('header and price column', () => {
  test.each([
    ['semicolons', ['Item;Price', 'Rice;60']],
    ['tabs', ['Item\tPrice', 'Rice\t60']],
    ['title rows', ['Sharma Stores, Delhi', 'Phone,9876543210', '', 'Item,Rate', 'Rice,60']],
    ['no header', ['1,Rice,60']],
    [
      'a selling price beside other prices',
      ['Item,MRP,Purchase price,Sale price', 'Rice,70,50,60'],
    ],
    ['abbreviated headers', ['Product Name,M.R.P.,P.Rate,S.Rate', 'Rice,70,50,60']],
    ['Hindi headers', ['क्र.सं.,सामान,खरीद मूल्य,विक्रय मूल्य', '1,Rice,50,६०']],
    ['an MRP as the only selling price', ['Item,Cost,MRP', 'Rice,50,60']],
    ['an MRP beside an unused selling price', ['Item,Sale price,MRP', 'Rice,0,60']],
    ['an item code and a tax rate', ['Item code,Item name,Tax rate,Rate', 'RC,Rice,5,60']],
    ['a price that includes tax', ['Item,Price (incl. GST)', 'Rice,60']],
    ['a header of two rows', ['Item,Purchase,,Sale,', ',Qty,Rate,Qty,Rate', 'Rice,9,50,4,60']],
  ])('reads a file with %s', async (_, lines) => {
    expect((await readCsv(lines)).items).toMatchObject([{ name: 'Rice', price: 6000 }]);
  });

  test.each([
    ['no_price_column', ['Item,Purchase price', 'Rice,50']],
    [
      'no_price_column',
      ['Particulars,Closing Balance,,', ',Quantity,Rate,Value', 'Rice,9 kg,50,450'],
    ],
    ['no_name_column', ['Barcode,Price', '8901234567890,60']],
    ['price_column_unclear', ['Rice,50,60']],
    ['price_column_unclear', ['Item,Half price,Full price', 'Momos,40,70']],
  ])('reports %s for %j', async (problem, lines) => {
    expect(await readCsv(lines)).toMatchObject({ problem, items: [] });
  });

  test('does not treat a title as the header', async () => {
    expect((await readCsv(['Price list,January', 'Rice,60', 'Dal,90'])).items).toHaveLength(2);
  });

  test('lists the available columns of a rejected file', async () => {
    expect((await readCsv(['Item,Cost', 'Rice,50'])).availableColumns).toEqual([
      { header: 'Item', sample: 'Rice' },
      { header: 'Cost', sample: '50' },
    ]);
  });

  test('uses the columns in the options', async () => {
    const columns = { name: 0, price: 2, unit: null, category: null };
    expect((await readCsv(['Rice,50,60'], { columns })).items).toMatchObject([{ price: 6000 }]);
  });
});

describe('denomination', () => {
  const lines = ['Item,Price', 'Onion,2100', 'Tomato,3500'];

  test('reports prices that look like paise', async () => {
    expect(await readCsv(lines)).toMatchObject({ problem: 'price_unit_unclear', items: [] });
  });

  test.each([
    { priceUnit: 'paise', expected: 2100 },
    { priceUnit: 'rupees', expected: 210_000 },
  ] as const)('uses the option $priceUnit', async ({ priceUnit, expected }) => {
    expect((await readCsv(lines, { priceUnit })).items[0]?.price).toBe(expected);
  });

  test('uses the denomination in the header', async () => {
    expect((await readCsv(['Item,Price (paise)', 'Onion,2100'])).items[0]?.price).toBe(2100);
  });
});

describe('units', () => {
  test.each([
    ['a unit code', ['Item,UOM,Price', 'Rice,KILOGRAMS (Kg),60'], '1 kg'],
    ['a weight header', ['name,weightInGms,price', 'Rice,500,60'], '500 g'],
    ['a price header', ['Item,Rate per kg', 'Rice,60'], '1 kg'],
    ['a price cell', ['Item,Rate', 'Rice,60.00/kg'], '1 kg'],
    ['the end of the name', ['Item,Rate', 'Rice 5kg,60'], '5 kg'],
    ['a pack size beside a unit', ['Item,Packing,Unit,Rate', 'Rice,500GM,PCS,60'], '500 g'],
    ['a quantity beside a unit', ['Item,Qty,Unit,Rate', 'Rice,500,g,60'], '500 g'],
    ['free text', ['Item,Unit,Rate', 'Rice,half plate,60'], 'half plate'],
  ])('reads the unit from %s', async (_, lines, unit) => {
    expect((await readCsv(lines)).items).toMatchObject([{ name: 'Rice', unit }]);
  });

  test.each([
    [['Item,Stock,Price', 'Rice,5 kg,60']],
    [['Item,Units,Price', 'Rice,5,60']],
    [['Item,Qty,Rate,Value', 'Rice,1 kg,60,60']],
    [['Item,Qty,Price', 'Rice,55 kg,60', 'Soap,140 pcs,30', 'Bucket,1 pcs,90']],
  ])('ignores the stock counts in %j', async (lines) => {
    expect((await readCsv(lines)).columns.unit).toBeNull();
  });

  test('lists the item indexes of rows without a unit', async () => {
    const priceList = await readCsv(['Item,Unit,Price', 'Dal,,', 'Rice,kg,60', 'Soap,,30']);
    expect(priceList.rowsWithoutUnit).toEqual([1]);
  });
});
