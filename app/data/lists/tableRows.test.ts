import {
  createRejection,
  getCodes,
  getLineNumbers,
  getRows,
  parseQuantityList,
  parseSerialList,
} from '../../../test/listParsing';

const HEADER_ROW = 'SKU,Description,Qty';

describe('a table row', () => {
  it.each([
    ['a quoted separator', 'P,"Hinge, brass",4', 'Hinge, brass'],
    ['an escaped quote', 'P,"Pipe 2"" PVC",4', 'Pipe 2" PVC'],
    ['an inch mark', 'P,Pipe 2",4', 'Pipe 2"'],
    ['a line break', 'P,"Hinge\r\n\r\n# brass",4', 'Hinge # brass'],
    [
      'prose after a line break',
      'P,"Hinge\nbrass, small",4',
      'Hinge brass, small',
    ],
    ['spaces around quotes', ' "P", "Hinge" ,"4" ', 'Hinge'],
    ['empty trailing cells', 'P,Hinge,4,,', 'Hinge'],
    ['a long description', `P,${'h'.repeat(199)}😀,4`, 'h'.repeat(199)],
  ])('is read with %s', (_title, row, description) => {
    expect(getRows(parseQuantityList(`${HEADER_ROW}\n${row}`))).toEqual([
      ['P', 4, description],
    ]);
  });

  it('keeps a comma in a semicolon table', () => {
    expect(
      getRows(parseQuantityList('SKU;Name;Qty\nP;Hinge, brass;4,00')),
    ).toEqual([['P', 4, 'Hinge, brass']]);
  });

  it('may have a line break before its code', () => {
    expect(
      getRows(parseQuantityList('Name,SKU,Qty\n"Hinge\nbrass",P,4')),
    ).toEqual([['P', 4, 'Hinge brass']]);
  });

  it.each([
    ['quantity', 'SKU,Name,Qty,Price\nP,"Hinge\nbrass",4,9.50'],
    ['serial', 'Serial,Name,Bin\nP,"Hub\nblack",7'],
  ])('may have further cells after a line break (%s)', (mode, text) => {
    expect(getCodes(parseQuantityList(text, { mode }))).toEqual(['P']);
  });

  it('may have prose after a line break in a serial list', () => {
    expect(
      getRows(parseSerialList('Serial,Name\nK1,"Hub\nblack, 4 ports"')),
    ).toEqual([['K1', 1, 'Hub black, 4 ports']]);
  });

  it('keeps its physical line number after a row of several lines', () => {
    const parsed = parseQuantityList(`${HEADER_ROW}\nP,"a\nb\nc",4\nQ,d,x`);
    expect(getLineNumbers(parsed.rejectedLines)).toEqual([5]);
  });

  it.each([
    ['an unclosed quote', 'P,"Hinge,4', /quotation mark/],
    ['text after a closing quote', 'P,"Big" hinge,4', /quotation mark/],
    ['an unquoted separator', 'P,Hinge, 10,4', /more columns/],
    ['an unquoted thousands comma', 'P,Hinge,4,000', /more columns/],
    ['no code', ',Hinge,4', /code is missing/],
    ['too few cells', 'P,Hinge', /quantity is missing/],
    ['several lines in its code', '"P1\nP2",Hinge,4', /several lines/],
    ['a formula error as its code', '#REF!,Hinge,4', /spreadsheet error/],
  ])('is rejected alone with %s', (_title, row, reasonPattern) => {
    const parsed = parseQuantityList(
      `${HEADER_ROW}\n${row}\nQ,Nail,1\nR,"Tack",2`,
    );
    expect(getCodes(parsed)).toEqual(['Q', 'R']);
    expect(parsed.rejectedLines).toEqual([createRejection(2, reasonPattern)]);
  });

  it.each([
    ['an empty last column', 'SKU,Qty,Note\nQ,1,\nP,4,000,\nR,1,'],
    ['a description column', 'SKU,Qty,Name\nQ,1\nP,4,000\nR,1'],
  ])(
    'is rejected when a thousands comma shifts digits into %s',
    (_title, text) => {
      expect(getLineNumbers(parseQuantityList(text).rejectedLines)).toEqual([
        3,
      ]);
    },
  );

  it.each([
    ['quantity', `${HEADER_ROW}\nP,"Hinge,4\nQ,Pipe 2",1`],
    ['quantity', 'Name,SKU,Qty\n"Hinge,P,4\nPipe 2",Q,1'],
    ['quantity', 'SKU,Qty,Name\nP,4,"Hinge\nQ, 1, Pipe 2"'],
    ['serial', 'Serial,Name\nP,"Hub\nQ,Screen 27"'],
  ])('does not absorb a later row with an inch mark (%s: %j)', (mode, text) => {
    const parsed = parseQuantityList(text, { mode });
    expect(getCodes(parsed)).toEqual(['Q']);
    expect(getLineNumbers(parsed.rejectedLines)).toEqual([2]);
  });

  it('is reported in line order among malformed rows', () => {
    const parsed = parseQuantityList(`${HEADER_ROW}\nP,a,x\nQ,"b,1\nR,c,y`);
    expect(getLineNumbers(parsed.rejectedLines)).toEqual([2, 3, 4]);
  });
});

describe('a total row', () => {
  it.each([
    ['quantity', 'SKU,Qty\nP,4\nGrand Total:,4\n,\n'],
    ['quantity', 'Name,SKU,Qty\nHinge,P,4\nTOTAL,,4'],
    ['serial', 'Name,Serial\nHub,P\nTotal,1'],
    ['serial', 'Serial\nP\nTotal: 1'],
  ])('is skipped at the end (%s: %j)', (mode, text) => {
    const parsed = parseQuantityList(text, { mode });
    expect(getCodes(parsed)).toEqual(['P']);
    expect(getLineNumbers(parsed.skippedLines)).toEqual([1, 3]);
  });

  it.each([
    ['is not the last row', 'SKU,Qty\nTotal,4\nP,1', ['Total', 'P']],
    ['has no header row above it', 'P,1\nTotal,1', ['P', 'Total']],
    ['only starts with the word', 'SKU,Qty\nTOTAL-9,4', ['TOTAL-9']],
    ['has a code of its own', 'Name,SKU,Qty\nTotal,P,4', ['P']],
  ])('is an entry if it %s', (_title, text, codes) => {
    expect(getCodes(parseQuantityList(text))).toEqual(codes);
  });
});

it('keeps the order of a long table that mixes plain, quoted and escaped cells', () => {
  const cells = ['Hinge', '"Hinge, brass"', '"Pipe 2"""'];
  const descriptions = ['Hinge', 'Hinge, brass', 'Pipe 2"'];
  const indexes = Array.from({ length: 1200 }, (_, index) => index);
  const rows = indexes.map(index => `P${index},${cells[index % 3]},4`);
  const { entries } = parseQuantityList([HEADER_ROW, ...rows].join('\n'));
  expect(entries.map(({ code, description }) => [code, description])).toEqual(
    indexes.map(index => [`P${index}`, descriptions[index % 3]]),
  );
});
