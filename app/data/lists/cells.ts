import { trimCode } from '../codeText';

/** Bounds the work on header and sample rows. */
export const MAX_COLUMN_COUNT = 500;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : trimCode(text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, ''));
}

/** Returns the index of the quote that closes the one at `openIndex`, or -1. `""` is an escaped quote. */
export function findClosingQuote(text: string, openIndex: number): number {
  let index = text.indexOf('"', openIndex + 1);
  while (index !== -1 && text[index + 1] === '"') {
    index = text.indexOf('"', index + 2);
  }
  return index;
}

/** Returns the index after the `"…"` or `="…"` section of the cell at `start`, or `start` if it has none. */
export function skipQuotedSection(text: string, start: number): number {
  let index = start;
  while (text[index] === ' ') {
    index += 1;
  }
  if (text[index] === '=') {
    index += 1;
  }
  const closeIndex = text[index] === '"' ? findClosingQuote(text, index) : -1;
  return closeIndex === -1 ? start : closeIndex + 1;
}

/** Returns the index of the `separator` that ends the cell at `start`, or -1 for the last cell. */
export function findCellEnd(
  text: string,
  start: number,
  separator: string,
): number {
  return text.indexOf(separator, skipQuotedSection(text, start));
}

/** Splits `text` at each `separator` outside quotes. The cells keep their quotes and padding. */
export function splitRawCells(text: string, separator: string): string[] {
  if (!text.includes('"')) {
    return text.split(separator);
  }
  const cells: string[] = [];
  let start = 0;
  while (start <= text.length) {
    const index = findCellEnd(text, start, separator);
    const end = index === -1 ? text.length : index;
    cells.push(text.slice(start, end));
    start = end + 1;
  }
  return cells;
}

/** Returns the content of the quoted section that spans from `openIndex` to the end of `text`, or `null`. */
function readQuotedSection(text: string, openIndex: number): string | null {
  if (findClosingQuote(text, openIndex) !== text.length - 1) {
    return null;
  }
  const content = text.slice(openIndex + 1, -1);
  return trimCode(
    content.includes('"') ? content.replace(/""/g, '"') : content,
  );
}

/** Trims `rawCell` and removes its CSV quotes. Returns `null` if an opening quote does not close at its end. */
export function unquoteCell(rawCell: string): string | null {
  const cell = trimCode(rawCell);
  return cell[0] === '"' ? readQuotedSection(cell, 0) : cell;
}

/** Whether `cell` opens a spreadsheet text formula such as `="00123"`. */
export function isTextFormula(cell: string): boolean {
  return cell[0] === '=' && cell[1] === '"';
}

/** Removes the text formula around an unquoted `cell`, if it has a complete one. */
export function unwrapTextFormula(cell: string): string {
  return isTextFormula(cell) ? (readQuotedSection(cell, 1) ?? cell) : cell;
}

/** Returns the values of a row, leaving malformed quotes in place. A `null` separator yields one value. */
export function readCellValues(
  text: string,
  separator: string | null,
): string[] {
  const rawCells = separator === null ? [text] : splitRawCells(text, separator);
  return rawCells
    .slice(0, MAX_COLUMN_COUNT)
    .map(rawCell =>
      unwrapTextFormula(unquoteCell(rawCell) ?? trimCode(rawCell)),
    );
}
