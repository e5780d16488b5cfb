import {
  createRejection,
  getLineNumbers,
  getRows,
  parseQuantityList,
  parseSerialList,
} from '../../../test/listParsing';

describe('a quantity list without a header row', () => {
  it.each([
    ['a comma', 'P,4', ['P', 4]],
    ['a semicolon', 'P;4', ['P', 4]],
    ['a tab', 'P\t4', ['P', 4]],
    ['spaces around cells', ' P , 4 ', ['P', 4]],
    ['a zero fraction', 'P,4.00', ['P', 4]],
    ['a zero fraction with a decimal comma', 'P;4,0', ['P', 4]],
    ['a zero fraction of four digits', 'P;4.0000', ['P', 4]],
    ['a space between thousands', 'P;12\u202F500', ['P', 12500]],
    ['an apostrophe between thousands', "P;12'500", ['P', 12500]],
    ['a quoted thousands comma', 'P,"12,500"', ['P', 12500]],
    ['thousands before a zero fraction', 'P;1.250,00', ['P', 1250]],
    ['the highest quantity', 'P,999999', ['P', 999999]],
    ['text formulas', '="007",="4"', ['007', 4]],
    ['a separator in a quoted code', '"P;1",4', ['P;1', 4]],
    ['empty trailing cells', 'P,4,,', ['P', 4]],
    ['a description', 'P,4,Hinge, brass', ['P', 4, 'Hinge, brass']],
    [
      'quoted description cells',
      '"P","4","Hinge","brass",""',
      ['P', 4, 'Hinge,brass'],
    ],
    [
      'a description that starts with a number',
      'P,4,10 mm rivet',
      ['P', 4, '10 mm rivet'],
    ],
    ['a quoted numeric description', 'P,4,"500"', ['P', 4, '500']],
    ['a description that is a heading word', 'P,4,SKU', ['P', 4, 'SKU']],
    [
      'a description with another separator',
      'P,4,kit;item;spare',
      ['P', 4, 'kit;item;spare'],
    ],
  ])('reads a line with %s', (_title, line, row) => {
    expect(getRows(parseQuantityList(line))).toEqual([row]);
  });

  it.each([
    ['no quantity', 'Q', /quantity is missing/],
    ['an empty quantity', 'Q,,Hinge', /quantity is missing/],
    ['no code', ',4', /code is missing/],
    ['a word', 'Q,four', /whole number/],
    ['a unit', 'Q,4 pcs', /whole number/],
    ['zero', 'Q,0', /from 1 to 999,999/],
    ['a million', 'Q,1000000', /from 1 to 999,999/],
    ['a fraction', 'Q;4,5', /whole number/],
    ['a fraction below 1', 'Q,"0,500"', /whole number/],
    ['a sign', 'Q,+4', /whole number/],
    ['an exponent', 'Q,4e2', /whole number/],
    ['a hexadecimal number', 'Q,0x10', /whole number/],
    ['a period before three digits', 'Q,4.000', /thousands or decimals/],
    [
      'a comma before three digits after a tab',
      'Q\t4,000',
      /thousands or decimals/,
    ],
    ['an unquoted thousands comma', 'Q,4,000', /could be part of it/],
    [
      'an unquoted thousands comma and decimals',
      'Q,4,000.00,Hinge',
      /could be part of it/,
    ],
    [
      'an unquoted thousands comma and a unit',
      'Q,4,000 pcs',
      /could be part of it/,
    ],
    ['an unquoted decimal comma', 'Q,4,5', /could be part of it/],
    ['a code in scientific notation', '5.01234E+12,4', /column as Text/],
    ['text after a closing quote', '"Q"1,4', /quotation mark/],
  ])('rejects a line with %s', (_title, line, reasonPattern) => {
    const parsed = parseQuantityList(`P,1\n${line}`);
    expect(getRows(parsed)).toEqual([['P', 1]]);
    expect(parsed.rejectedLines).toEqual([createRejection(2, reasonPattern)]);
  });

  it('chooses the separator of each line', () => {
    expect(getRows(parseQuantityList('P;2;a,b\nQ\t3\nR,4'))).toEqual([
      ['P', 2, 'a,b'],
      ['Q', 3],
      ['R', 4],
    ]);
  });

  it('reads a chosen description column that most lines lack', () => {
    const columns = { code: 0, quantity: 1, description: 2 };
    expect(
      getRows(parseQuantityList('P,1\nQ,2\nR,3,Hinge', { columns })),
    ).toEqual([
      ['P', 1],
      ['Q', 2],
      ['R', 3, 'Hinge'],
    ]);
  });

  it('adds up a repeated code', () => {
    expect(getRows(parseQuantityList('P,2\nQ,1\nP,3,Hinge'))).toEqual([
      ['P', 5, 'Hinge'],
      ['Q', 1],
    ]);
  });

  it('rejects the line that takes a sum above the limit', () => {
    const parsed = parseQuantityList('P,999000\nP,1000\nP,999');
    expect(getRows(parsed)).toEqual([['P', 999999]]);
    expect(parsed.rejectedLines).toEqual([createRejection(2, /above 999,999/)]);
  });

  it('adds up the spellings of a valid GTIN', () => {
    expect(
      getRows(
        parseQuantityList('012345678905,1\n12345678905,2\n00012345678905,3'),
      ),
    ).toEqual([['012345678905', 6]]);
  });

  it.each([
    ['an invalid check digit', '012345678906,1\n12345678906,1'],
    ['a length that no GTIN has', '000123456784,1\n123456784,1'],
  ])('keeps codes with %s apart', (_title, text) => {
    expect(parseQuantityList(text).entries).toHaveLength(2);
  });
});

describe('a prescribed separator', () => {
  it('comes from a sep= line', () => {
    const parsed = parseQuantityList('sep=;\nP,1;2');
    expect(getRows(parsed)).toEqual([['P,1', 2]]);
    expect(getLineNumbers(parsed.skippedLines)).toEqual([1]);
  });

  it('comes from the setting, which overrides a sep= line', () => {
    const parsed = parseQuantityList('sep=;\nP;1\t2', {
      quantitySeparator: 'tab',
    });
    expect(getRows(parsed)).toEqual([['P;1', 2]]);
  });

  it('applies to the header row', () => {
    const parsed = parseQuantityList('SKU,Qty,Note;Bin\nP,2,x', {
      quantitySeparator: 'comma',
    });
    expect(getRows(parsed)).toEqual([['P', 2]]);
  });

  it('names the setting when a line lacks the separator', () => {
    const parsed = parseQuantityList('P,2', { quantitySeparator: 'semicolon' });
    expect(parsed.rejectedLines).toEqual([createRejection(1, /Settings/)]);
  });

  it('does not apply to a serial list', () => {
    const parsed = parseSerialList('Serial;Name\nK1;Hub', {
      quantitySeparator: 'tab',
    });
    expect(getRows(parsed)).toEqual([['K1', 1, 'Hub']]);
  });
});
