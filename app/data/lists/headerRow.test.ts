import {
  getCodes,
  getLineNumbers,
  getRows,
  parseQuantityList,
  parseSerialList,
} from '../../../test/listParsing';

describe('header row detection', () => {
  it.each([
    'serial no.',
    'S/N',
    'SERIAL_NUMBER',
    'Serial #',
    'Asset Tag',
    'EAN-13',
    'UPC/EAN',
    'Part No',
    '"Barcode (scan)"',
    'Seriennummer',
    'Numéro de série',
  ])('knows the heading %s', heading => {
    expect(getCodes(parseSerialList(`${heading}\nK1`))).toEqual(['K1']);
  });

  it.each([
    ['a title of several words', 'Delivery note 88\n\nSerial\nK1', [1, 3]],
    ['a label and its value', 'Part number,HUB-7\nSerial\nK1', [1, 2]],
    ['a title that is a heading word', 'Items\nSerial;Name\nK1;', [1, 2]],
    ['a byte order mark and a comment', '\uFEFF# export\nSerial\nK1', [1, 2]],
    ['a first column headed #', '#,Serial\n1,K1', [1]],
    ['a heading with wrapped text', 'Owner,"Serial\nnumber"\nIT,K1', [1, 2]],
    ['headings in text formulas', '="Serial",="Name"\n="K1",', [1]],
    ['vertical bars', 'Bin|Serial\n7|K1', [1]],
    ['an empty first column', '\tSerial\n\tK1', [1]],
    ['a repeated header row', 'Bin,Serial\n7,K1\nBin,Serial', [1, 3]],
  ])('handles %s', (_title, text, skippedLineNumbers) => {
    const parsed = parseSerialList(text);
    expect(getCodes(parsed)).toEqual(['K1']);
    expect(getLineNumbers(parsed.skippedLines)).toEqual(skippedLineNumbers);
  });

  it.each([
    ['has a numeric cell', 'SKU,12\nK1'],
    ['follows a code and has one cell', 'K1\nSerial\nK2'],
    ['pairs a code with a heading word', 'K1,Hub\nK2,Barcode'],
    ['starts with a code', 'K1,Hub,Loan\nK2,Dock,Asset'],
    ['follows ten lines', `${'Title line\n'.repeat(10)}Serial,Name\nK1,Hub`],
  ])('ignores a row that %s', (_title, text) => {
    expect(parseSerialList(text).hasHeaderRow).toBe(false);
  });

  it('reads plain quantity lines below a one-cell header', () => {
    expect(getRows(parseQuantityList('Items\nP,2'))).toEqual([['P', 2]]);
  });
});

describe('the heading switch', () => {
  it('skips an unknown heading when it is on', () => {
    expect(
      getCodes(parseSerialList('Tunnus\nK1', { hasHeaderRow: true })),
    ).toEqual(['K1']);
  });

  it('looks past a one-cell title when it is on', () => {
    const parsed = parseSerialList('Week 12 stock\nTunnus;Nimi\nK1;Hub', {
      hasHeaderRow: true,
    });
    expect(getCodes(parsed)).toEqual(['K1']);
  });

  it('reads a known heading as a code when it is off', () => {
    expect(
      getCodes(parseSerialList('SN\nK1', { hasHeaderRow: false })),
    ).toEqual(['SN', 'K1']);
  });
});

describe('column choice', () => {
  it.each([
    ['a serial to a barcode and a SKU', 'SKU,EAN,Serial\nS,E,K1'],
    ['a barcode to line numbers headed S/N', 'S/N,Barcode\n1,K1\n2,'],
  ])('prefers %s in serial mode', (_title, text) => {
    expect(getCodes(parseSerialList(text))).toEqual(['K1']);
  });

  it.each([
    ['a barcode to a SKU', 'SKU;GTIN;Units\nS;P;2'],
    ['a SKU to an empty barcode column', 'Barcode,SKU,Qty\n,P,2'],
    ['a part number to an item', 'Item\tPart no\tOrdered\n10\tP\t2'],
    [
      'the quantity to a pack size and a unit',
      'SKU,Qty per case,Unit,Qty (pcs)\nP,24,EA,2',
    ],
  ])('prefers %s in quantity mode', (_title, text) => {
    expect(getRows(parseQuantityList(text))).toEqual([['P', 2]]);
  });

  it('prefers a description to a name', () => {
    expect(
      getRows(parseSerialList('Name,Serial,Item description\nAnnex,K1,Hub')),
    ).toEqual([['K1', 1, 'Hub']]);
  });

  it.each([
    ['several columns qualify', 'SKU,Ordered,Shipped\nP,5,3'],
    ['no column qualifies', 'SKU,Price,Boxes\nP,5,3'],
  ])('asks for the quantity column when %s', (_title, text) => {
    expect(parseQuantityList(text)).toMatchObject({
      error: expect.stringMatching(/^Choose the quantity column/),
      isRefused: false,
      entries: [],
      columns: { code: 0, quantity: null },
      availableColumns: [{ heading: 'SKU' }, { sample: '5' }, { sample: '3' }],
    });
  });

  it('uses the chosen columns', () => {
    const columns = { code: 0, quantity: 2, description: null };
    expect(
      getRows(parseQuantityList('SKU,Ordered,Shipped\nP,5,3', { columns })),
    ).toEqual([['P', 3]]);
  });

  it('refuses one column as both code and quantity', () => {
    const columns = { code: 1, quantity: 1, description: null };
    expect(parseQuantityList('SKU,Qty\nP,5', { columns }).error).toMatch(
      /same as the code/,
    );
  });
});
