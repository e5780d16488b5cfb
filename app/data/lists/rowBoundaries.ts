import { trimCode } from '../codeText';
import { findClosingQuote, readCellValues } from './cells';
import type { TableLayout } from './layout';

const NUMBER = /^\d[\d.,]*$/;

type QuoteState = 'closed' | 'open' | 'malformed';

/** Returns the quote state at the end of `line` under Papa Parse's rules: only a cell's first character opens a quote. */
export function getQuoteState(line: string, separator: string): QuoteState {
  let index = line.indexOf('"');
  while (index !== -1) {
    if (index === 0 || line[index - 1] === separator) {
      index = findClosingQuote(line, index);
      if (index === -1) {
        return 'open';
      }
      while (line[index + 1] === ' ') {
        index += 1;
      }
      if (index + 1 < line.length && line[index + 1] !== separator) {
        return 'malformed';
      }
    }
    index = line.indexOf('"', index + 1);
  }
  return 'closed';
}

/** Follows the quoted cell that line `startIndex` leaves open to the line that ends or breaks the row. */
export function findRowEnd(
  lines: readonly string[],
  startIndex: number,
  endIndex: number,
  separator: string,
): { lastIndex: number; isClosed: boolean } {
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const state = getQuoteState(`"${lines[index]}`, separator);
    if (state !== 'open') {
      return { lastIndex: index, isClosed: state === 'closed' };
    }
  }
  return { lastIndex: endIndex, isClosed: false };
}

/** Splits `line` as if it had no quotes. */
function splitIgnoringQuotes(line: string, separator: string): string[] {
  return line.replace(/[=]?"/g, '').split(separator).map(trimCode);
}

/** Removes each `separator` that a space follows, which is punctuation in a description. */
function removePunctuation(line: string, separator: string): string {
  return line.split(`${separator} `).join(' ');
}

/** Whether `line`, which continues a quoted cell, has a separator in that cell and reads as a row. */
function isAbsorbedRow(
  line: string,
  { separator, columns }: TableLayout,
): boolean {
  const closeIndex = findClosingQuote(line, -1);
  const quotedText = closeIndex === -1 ? line : line.slice(0, closeIndex);
  const cells = splitIgnoringQuotes(line, separator);
  return (
    quotedText.includes(separator) &&
    Boolean(cells[columns.code]) &&
    (columns.quantity === null || NUMBER.test(cells[columns.quantity] ?? ''))
  );
}

/**
 * Whether `rowLines`, which form one valid CSV row, are in fact several rows:
 * a stray opening quote pairs with a later inch mark, for example.
 */
export function spansSeveralRows(
  rowLines: readonly string[],
  table: TableLayout,
): boolean {
  const { separator, columns } = table;
  const [firstLine = '', ...laterLines] = rowLines;
  const firstCells = splitIgnoringQuotes(
    removePunctuation(firstLine, separator),
    separator,
  );
  const isFirstLineComplete =
    firstCells.length > Math.max(columns.code, columns.quantity ?? 1);
  // After a line that has its quantity, a row typed with spaces after its separators counts too.
  const keepsPunctuation = isFirstLineComplete && columns.quantity !== null;
  const hasAbsorbedRow = laterLines.some(
    line =>
      isAbsorbedRow(removePunctuation(line, separator), table) ||
      (keepsPunctuation && isAbsorbedRow(line, table)),
  );
  const rowCode = readCellValues(rowLines.join('\n'), separator)[columns.code];
  return (
    hasAbsorbedRow ||
    (isFirstLineComplete && firstCells[columns.code] !== rowCode)
  );
}
