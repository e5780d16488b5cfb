import { parseQuantityList, parseSerialList } from '../../../test/listParsing';

describe('warnings', () => {
  it.each([
    [
      'columns without a header row',
      'K1\nK2,Hub',
      /seems to have columns.*line 2/,
    ],
    [
      'quoted columns without a header row',
      '"K1","Hub"',
      /seems to have columns/,
    ],
    ['columns aligned with spaces', 'K1    Hub', /lined up with spaces/],
    ['several codes in a cell', 'Serial;Name\nK1,K2;Hub', /several codes/],
    ['an unknown heading', 'Tunnus\nK1\nK2', /heading.*line 1 \(Tunnus\)/],
    ['a footer', 'Serial\nK1\nK2\nPage 1 of 1', /title.*line 4/],
    ['a comment that resembles a code', '#5501\nK1', /comments.*line 1/],
    [
      'a title that resembles a code',
      'K0\nSerial,Name\nK1,Hub',
      /above the headings/,
    ],
    ['a leading apostrophe', "'00481", /spreadsheet may have changed/],
    ['a zero fraction', '5012345678900.0', /spreadsheet may have changed/],
    [
      'digits rounded after the 15th',
      '350123450000012000',
      /spreadsheet may have changed/,
    ],
    ['line numbers as codes', 'Item,Name\n1,Hub\n2,Dock', /line numbers/],
    ['a quantity column', 'SKU,Qty\nK1,5', /Quantity Check/],
    ['undecodable characters', 'Serial,Name\nK1,T\uFFFDr', /not UTF-8/],
  ])('report %s in a serial list', (_title, text, pattern) => {
    expect(parseSerialList(text).warnings).toEqual([
      expect.stringMatching(pattern),
    ]);
  });

  it.each([
    ['a repeated code', 'P1,1\nP1,2', /added together.*line 2 \(P1\)/],
    ['a numeric third column', 'P1;12;3', /third column/],
    ['a total that differs', 'SKU,Qty\nP1,4\nTotal,9', /says 9.*add up to 4/],
    ['a subtotal', 'SKU,Qty\nP1,4\nSubtotal,4\nP2,1', /total.*line 3/],
  ])('report %s in a quantity list', (_title, text, pattern) => {
    expect(parseQuantityList(text).warnings).toEqual([
      expect.stringMatching(pattern),
    ]);
  });

  it('summarize many lines of one kind', () => {
    expect(parseQuantityList('P1,1\n'.repeat(2000)).warnings).toEqual([
      expect.stringMatching(/line 4 \(P1\) and 1,996 more lines\.$/),
    ]);
  });

  it('do not report a separator inside quotes', () => {
    expect(parseSerialList('"K1,2"').warnings).toEqual([]);
  });
});
