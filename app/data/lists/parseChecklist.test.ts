import { parseQuantityList, parseSerialList } from '../../../test/listParsing';

function createCodeLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `K${index}`).join(
    '\n',
  );
}

describe('parseChecklist', () => {
  it.each([
    ['no text', ''],
    ['only comments', '# nothing yet\n'],
    ['a NUL character', 'PK\u0003\u0004\0\0\nsheet1.xml'],
    ['a PDF signature', '%PDF-1.7\nobj'],
    ['an RTF signature', '{\\rtf1\\ansi\nK1}'],
    ['an HTML signature', '<html>\n<td>K1</td>'],
  ])('refuses a file with %s', (_title, text) => {
    expect(parseSerialList(text)).toMatchObject({
      error: expect.stringMatching(/^No valid entries found\./),
      isRefused: true,
    });
  });

  it('keeps the rejected lines of a list without entries', () => {
    expect(parseQuantityList('P,x')).toMatchObject({
      error: expect.stringMatching(/^No valid entries found\./),
      isRefused: false,
      rejectedLines: [{ lineNo: 1, text: 'P,x' }],
    });
  });

  it('accepts 20,000 entries', () => {
    expect(parseSerialList(createCodeLines(20_000)).error).toBeNull();
  });

  it('refuses 20,001 entries', () => {
    expect(parseSerialList(createCodeLines(20_001))).toMatchObject({
      error: expect.stringMatching(/20,001 entries.*limit is 20,000/),
      isRefused: true,
    });
  });

  it('lets the operator revert an option that exceeds the entry limit', () => {
    const text = `Serial\n${createCodeLines(20_000)}`;
    expect(parseSerialList(text, { hasHeaderRow: false })).toMatchObject({
      error: expect.stringMatching(/20,000/),
      isRefused: false,
    });
  });

  it('names the columns of plain quantity lines', () => {
    expect(parseQuantityList('P,2,Hinge').columns).toEqual({
      code: 0,
      quantity: 1,
      description: 2,
    });
  });
});
