/** A native text field slows down with thousands of lines, so the editor shows this many at a time. */
export const PAGE_LINE_COUNT = 200;

/** Splits `text` into at least one page. Joining the pages with "\n" gives it back. */
export function splitIntoPages(text: string): string[] {
  const lines = text.split('\n');
  const pages: string[] = [];
  for (let start = 0; start < lines.length; start += PAGE_LINE_COUNT) {
    pages.push(lines.slice(start, start + PAGE_LINE_COUNT).join('\n'));
  }
  return pages;
}

export function countLines(text: string): number {
  let lineCount = 1;
  for (
    let index = text.indexOf('\n');
    index !== -1;
    index = text.indexOf('\n', index + 1)
  ) {
    lineCount += 1;
  }
  return lineCount;
}

/** Replaces one page. A page that has grown to twice its size, as by pasting, is split. */
export function replacePage(
  pages: readonly string[],
  pageIndex: number,
  pageText: string,
): string[] {
  const newPages =
    countLines(pageText) > 2 * PAGE_LINE_COUNT
      ? splitIntoPages(pageText)
      : [pageText];
  return [
    ...pages.slice(0, pageIndex),
    ...newPages,
    ...pages.slice(pageIndex + 1),
  ];
}
