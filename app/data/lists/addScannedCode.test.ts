import { addScannedCode, resolveScannedCode } from './addScannedCode';

const SERIAL = { mode: 'serial', quantitySeparator: 'auto' };
const QUANTITY = { mode: 'quantity', quantitySeparator: 'auto' };

describe('addScannedCode', () => {
  it.each([
    ['to empty text', SERIAL, '', 'K1', 'K1\n'],
    [
      'after comments and rejected lines',
      QUANTITY,
      '# bay 2\nQ,x',
      'P',
      '# bay 2\nQ,x\nP,1',
    ],
    [
      'in quotes if it would be a comment',
      SERIAL,
      'K1\n',
      '#77',
      'K1\n"#77"\n',
    ],
    [
      'with the separator of the setting',
      { ...QUANTITY, quantitySeparator: 'tab' },
      '',
      'P',
      'P\t1\n',
    ],
    [
      'in the columns of a table',
      QUANTITY,
      'Qty;Name;SKU\n2;Nail;Q',
      'P',
      'Qty;Name;SKU\n2;Nail;Q\n1;;P',
    ],
    [
      'above a total row',
      QUANTITY,
      'SKU,Qty\nQ,2\nTotal,2',
      'P',
      'SKU,Qty\nQ,2\nP,1\nTotal,2',
    ],
  ])('adds a new code %s', (_title, options, text, code, expectedText) => {
    expect(addScannedCode(text, code, options)).toEqual({
      text: expectedText,
      outcome: 'added',
      quantity: 1,
    });
  });

  it.each([
    ['a plain line', 'P ; 2 ; Hinge\n# end', 'P', 'P ; 3 ; Hinge\n# end'],
    ['the first of several lines', 'P,1\nP,1', 'P', 'P,2\nP,1'],
    ['a formatted quantity', 'P;2,00', 'P', 'P;3'],
    [
      'a row with a line break',
      'SKU,Name,Qty\nP,"a\nb",2',
      'P',
      'SKU,Name,Qty\nP,"a\nb",3',
    ],
    [
      'another spelling of a GTIN',
      '012345678905,2',
      '0012345678905',
      '012345678905,3',
    ],
  ])('increments %s', (_title, text, code, expectedText) => {
    expect(addScannedCode(text, code, QUANTITY)).toEqual({
      text: expectedText,
      outcome: 'incremented',
      quantity: 3,
    });
  });

  it('reports a repeated serial without adding it', () => {
    expect(addScannedCode('K1', ' K1 ', SERIAL)).toEqual({
      text: 'K1',
      outcome: 'duplicate',
      quantity: 1,
    });
  });

  it.each([
    ['an empty code', '', ' ', /empty/],
    ['a code of 129 characters', '', 'P'.repeat(129), /128 characters/],
    ['a code with a line break', '', 'P\nQ', /several lines/],
    ['a quantity above the limit', 'P,999999', 'P', /999,999/],
    [
      'a table without a quantity column',
      'SKU,Ordered,Shipped',
      'P',
      /which column/,
    ],
    [
      'a row that would close a stray quote',
      'SKU,Qty\n"Q',
      ',P',
      /other lines/,
    ],
    [
      'an entry above the limit',
      Array.from({ length: 20_000 }, (_, index) => `Q${index},1`).join('\n'),
      'P',
      /20,000/,
    ],
  ])('refuses %s', (_title, text, code, reasonPattern) => {
    expect(addScannedCode(text, code, QUANTITY)).toMatchObject({
      text,
      outcome: 'refused',
      reason: expect.stringMatching(reasonPattern),
    });
  });
});

describe('resolveScannedCode', () => {
  const GS1_LABEL = { code: ']C1010400638133393121SN1', symbology: 'code-128' };

  test.each([
    ['a listed serial number in a GS1 label', 'serial', 'SN1', 'SN1'],
    [
      'a listed GTIN in a GS1 label',
      'quantity',
      '4006381333931,1',
      '4006381333931',
    ],
    ['the GTIN of a new product', 'quantity', '', '04006381333931'],
    [
      'the whole label of a new serial number',
      'serial',
      '',
      '010400638133393121SN1',
    ],
  ])('returns %s', (_title, mode, text, expectedCode) => {
    expect(
      resolveScannedCode(text, GS1_LABEL, { mode, quantitySeparator: 'auto' }),
    ).toBe(expectedCode);
  });
});
