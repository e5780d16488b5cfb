import { findClosingQuote, readCellValues } from './cells';
import type { TableLayout } from './layout';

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

/** Returns the code of `line` if, with its quotes ignored, it reads as a row of its own. */
function readStandaloneCode(
  line: string,
  { separator, columns }: TableLayout,
): string | null {
  const text = line.replace(/[=]?"/g, '');
  const cells = text.split(separator).map(cell => cell.trim());
  // Without a quantity to check, a row differs from prose by a separator that no space follows.
  const isRow =
    columns.quantity === null
      ? text.split(`${separator} `).join('').includes(separator)
      : /^\d[\d.,]*$/.test(cells[columns.quantity] ?? '');
  return (isRow && cells[columns.code]) || null;
}

/**
 * Whether `rowLines`, which form one valid CSV row, are in fact several rows:
 * a stray opening quote pairs with a later inch mark, for example.
 */
export function spansSeveralRows(
  rowLines: readonly string[],
  table: TableLayout,
): boolean {
  const rowCode = readCellValues(rowLines.join('\n'), table.separator)[
    table.columns.code
  ];
  const codes = rowLines
    .map(line => readStandaloneCode(line, table))
    .filter(code => code !== null);
  return codes.length > 1 || codes.some(code => code !== rowCode);
}
