import {
  createRejection,
  getCodes,
  getLineNumbers,
  getRows,
  parseSerialList,
} from '../../../test/listParsing';

describe('a serial list without a header row', () => {
  it('reads one code per line', () => {
    expect(parseSerialList('K1\nK2\n')).toMatchObject({
      error: null,
      entries: [
        { code: 'K1', expectedQty: 1, lineNo: 1 },
        { code: 'K2', expectedQty: 1, lineNo: 2 },
      ],
      unitCount: 2,
      rejectedLines: [],
      warnings: [],
      availableColumns: [],
      columns: null,
    });
  });

  it('numbers physical lines under mixed line endings', () => {
    expect(
      getLineNumbers(parseSerialList('K1\r\n\rK2\nK3\rK4').entries),
    ).toEqual([1, 3, 4, 5]);
  });

  it.each([
    [
      'keeps letter case and leading zeros',
      'k1\nK1\n0042\n42',
      ['k1', 'K1', '0042', '42'],
    ],
    [
      'keeps two spellings of a GTIN apart',
      '012345678905\n12345678905',
      ['012345678905', '12345678905'],
    ],
    [
      'trims invisible characters',
      '\u200B K1\u00A0\n\u200EK2\t\uFEFF',
      ['K1', 'K2'],
    ],
    ['removes quotes', '"K1"\n "K""2" ', ['K1', 'K"2']],
    ['removes a text formula', '="007"\n"=""008"""', ['007', '008']],
    [
      'removes empty trailing cells',
      'K1,,\nK2; ;\n"K3","",""',
      ['K1', 'K2', 'K3'],
    ],
    ['ignores lines of separators', 'K1\n,,\n ;\t\nK2', ['K1', 'K2']],
    ['ignores a DOS end-of-file mark', 'K1\r\n\u001A', ['K1']],
    ['reads a quoted number sign as a code', '"#77"', ['#77']],
    [
      'accepts Object property names',
      'toString\n__proto__',
      ['toString', '__proto__'],
    ],
    [
      'keeps a line with a separator whole',
      'K1;Dock\n"K2","Hub"',
      ['K1;Dock', '"K2","Hub"'],
    ],
    ['keeps a heading word that follows a code', 'K1\nSKU', ['K1', 'SKU']],
    ['accepts a part number with an E', '220E12', ['220E12']],
    ['accepts 128 characters', 'K'.repeat(128), ['K'.repeat(128)]],
  ])('%s', (_title, text, codes) => {
    const parsed = parseSerialList(text);
    expect(getCodes(parsed)).toEqual(codes);
    expect(parsed.rejectedLines).toEqual([]);
  });

  it.each([
    ['a repeated code', ' K1', /duplicate in list.*line 1/i],
    ['129 characters', 'K'.repeat(129), /128 characters/],
    ['a line of 2 MB', 'K'.repeat(2_000_000), /too long/],
    ['scientific notation', '3.56938E+14', /column as Text/],
    [
      'scientific notation with a decimal comma',
      '3,56938E+14',
      /column as Text/,
    ],
    ['a spreadsheet error', '#N/A', /spreadsheet error/],
    ['an unclosed quote', '"K2', /quotation mark/],
    ['an undecodable character', 'K\uFFFD2', /UTF-8/],
  ])('rejects %s', (_title, line, reasonPattern) => {
    const parsed = parseSerialList(`K1\n${line}\nK3`);
    expect(getCodes(parsed)).toEqual(['K1', 'K3']);
    expect(parsed.rejectedLines).toEqual([createRejection(2, reasonPattern)]);
  });

  it('reports comments as skipped', () => {
    expect(
      getLineNumbers(parseSerialList('# bay 2\nK1\n  #9').skippedLines),
    ).toEqual([1, 3]);
  });

  it('offers the columns of lines with separators', () => {
    expect(parseSerialList('Dock;K1\nHub;K2').availableColumns).toEqual([
      { heading: null, sample: 'Dock' },
      { heading: null, sample: 'K1' },
    ]);
  });

  it('reads the chosen columns', () => {
    const columns = { code: 1, quantity: null, description: 0 };
    expect(getRows(parseSerialList('Dock;K1\nHub;K2', { columns }))).toEqual([
      ['K1', 1, 'Dock'],
      ['K2', 1, 'Hub'],
    ]);
  });
});
