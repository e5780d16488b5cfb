import { readCellValues } from './cells';
import { isTotalLabel } from './headings';
import type { ListLayout } from './layout';
import { isDataLine } from './lines';
import { parseQuantity } from './quantity';
import { detectSeparator } from './separators';

/** A label written as a text formula, with or without CSV quotes, is a literal code. */
const LITERAL_LABEL = /[=]"+[^\d"]/;
const ROW_COUNT = /^\d{1,5}(?: \D+)?$/;

export interface TotalRow {
  index: number;
  /** The total quantity that the row states, if it has a readable one. */
  unitCount: number | null;
}

/** Returns the last data line of a list with a header row, if it is a total row. */
export function findTotalRow(
  lines: readonly string[],
  { header, bodyIndex, table, fixedSeparator }: ListLayout,
): TotalRow | null {
  if (header === null) {
    return null;
  }
  let index = lines.length - 1;
  while (index >= bodyIndex && !isDataLine(lines[index] ?? '')) {
    index -= 1;
  }
  const line = index < bodyIndex ? '' : (lines[index] ?? '');
  const separator = table?.separator ?? detectSeparator([line], fixedSeparator);
  const cells = readCellValues(line, separator);
  const code = cells[table?.columns.code ?? 0] ?? '';
  const quantityColumn = table?.columns.quantity ?? null;
  const firstValue = cells.find(cell => cell !== '') ?? '';
  // In a serial list, the code column of a total row often holds the number of rows.
  const isRowCount =
    quantityColumn === null &&
    ROW_COUNT.test(code) &&
    parseInt(code, 10) <= index - bodyIndex;
  const isTotalRow =
    (isTotalLabel(code) && !LITERAL_LABEL.test(line)) ||
    (isTotalLabel(firstValue) && (code === '' || isRowCount));
  if (!isTotalRow) {
    return null;
  }
  const quantity = parseQuantity(
    cells[quantityColumn ?? -1] ?? '',
    separator ?? '',
  );
  return { index, unitCount: typeof quantity === 'number' ? quantity : null };
}
