import { createRejection, parseQuantityList } from '../../../test/listParsing';
import { formatChecklist, formatEditorText } from './formatChecklist';

const SERIAL = { mode: 'serial', quantitySeparator: 'auto' };
const QUANTITY = { mode: 'quantity', quantitySeparator: 'auto' };

function createEntry(code, description) {
  return { code, expectedQty: 1, lineNo: 1, description };
}

describe('formatChecklist', () => {
  it('writes plain lines without a header row', () => {
    expect(
      formatChecklist([createEntry('K1'), createEntry('007')], SERIAL),
    ).toBe('K1\n007');
  });

  it('writes a header row for serial descriptions', () => {
    expect(formatChecklist([createEntry('K1', 'Hub')], SERIAL)).toBe(
      'Serial,Description\nK1,Hub',
    );
  });

  it('uses the separator of the setting', () => {
    expect(
      formatChecklist([createEntry('P', 'Hinge')], {
        ...QUANTITY,
        quantitySeparator: 'tab',
      }),
    ).toBe('P\t1\tHinge');
  });

  it.each([
    ['a comment', '#77', '"#77"'],
    ['two cells', 'K;1', '"K;1"'],
    ['a heading', 'SN', '="SN"'],
    ['a total', 'Total', '="Total"'],
    ['scientific notation', '1E+5', '="1E+5"'],
    ['a formula', '@A1', '="@A1"'],
    ['a formula with a separator', '=SUM(1,2)', '"=""=SUM(1,2)"""'],
  ])('protects a code that resembles %s', (_title, code, cell) => {
    expect(formatChecklist([createEntry(code)], SERIAL)).toBe(cell);
  });

  it('keeps a description that resembles a formula as text', () => {
    expect(formatChecklist([createEntry('P', '-20% sale')], QUANTITY)).toBe(
      'P,1,="-20% sale"',
    );
  });
});

describe('formatEditorText', () => {
  const parsed = parseQuantityList('P,2\nQ,x');

  it('appends the rejected lines behind a marker', () => {
    expect(formatEditorText(parsed, QUANTITY)).toBe('P,2\n# REJECTED: Q,x');
  });

  it('keeps a marked line rejected', () => {
    expect(parseQuantityList('P,2\n# REJECTED: Q,3').rejectedLines).toEqual([
      createRejection(2, /remove “# REJECTED:”/),
    ]);
  });

  it('does not mark a line twice', () => {
    const text = formatEditorText(parsed, QUANTITY);
    expect(formatEditorText(parseQuantityList(text), QUANTITY)).toBe(text);
  });
});
