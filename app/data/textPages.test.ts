import {
  countLines,
  PAGE_LINE_COUNT,
  replacePage,
  splitIntoPages,
} from './textPages';

function buildText(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => index).join('\n');
}

test('an empty text has one empty page', () => {
  expect(splitIntoPages('')).toEqual(['']);
});

test('a page has at most PAGE_LINE_COUNT lines', () => {
  const pages = splitIntoPages(buildText(2 * PAGE_LINE_COUNT + 1));

  expect(pages.map(countLines)).toEqual([PAGE_LINE_COUNT, PAGE_LINE_COUNT, 1]);
});

test('joining the pages restores a line end at a page boundary', () => {
  const text = `${buildText(PAGE_LINE_COUNT)}\n`;

  expect(splitIntoPages(text).join('\n')).toBe(text);
});

test('replacePage keeps a page of twice the size whole', () => {
  const pageText = buildText(2 * PAGE_LINE_COUNT);

  expect(replacePage(['A', 'B', 'C'], 1, pageText)).toEqual([
    'A',
    pageText,
    'C',
  ]);
});

test('replacePage splits a larger page between its neighbors', () => {
  const pageText = buildText(2 * PAGE_LINE_COUNT + 1);

  expect(replacePage(['A', 'B', 'C'], 1, pageText)).toEqual([
    'A',
    ...splitIntoPages(pageText),
    'C',
  ]);
});
