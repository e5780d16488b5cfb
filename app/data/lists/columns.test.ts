import {
  createRejection,
  getCodes,
  parseQuantityList,
  parseSerialList,
} from '../../../test/listParsing';

test.each(['Case Qty', 'Carton quantity', 'Backorder Qty', 'Qty cancelled'])(
  '"%s" is not chosen as the quantity column',
  heading => {
    expect(parseQuantityList(`SKU,${heading},Cases\nA1,24,2`).error).toMatch(
      /Choose the quantity column/,
    );
  },
);

test.each(['SKU,Serial,Serial', 'SKU,Serial,Serial 2'])(
  'the serial columns "%s" need a choice',
  headings => {
    expect(parseSerialList(`${headings}\nX,A1,A2\nX,A3,A4`).error).toMatch(
      /Several columns hold serial numbers/,
    );
  },
);

test('a chosen one of several serial columns is read', () => {
  const columns = { code: 1, quantity: null, description: null };

  expect(
    getCodes(parseSerialList('Serial,Serial\nA1,A2\nA3,A4', { columns })),
  ).toEqual(['A2', 'A4']);
});

test('a serial number with a quantity of 0 is rejected', () => {
  expect(parseSerialList('Serial,Qty\nA1,1\nA2,0.00').rejectedLines).toEqual([
    createRejection(3, /is 0/),
  ]);
});
