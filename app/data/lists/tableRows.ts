import Papa from 'papaparse';

import { trimCode } from '../codeText';
import { unquoteCell } from './cells';
import type { EntryCollector } from './EntryCollector';
import type { ListBody, TableLayout } from './layout';
import { isBareLine } from './lines';
import { isNumberContinuation, parseQuantity } from './quantity';
import { REJECTION_REASONS, SKIP_REASONS } from './reasons';
import { findRowEnd, getQuoteState, spansSeveralRows } from './rowBoundaries';

const ZERO = /^0+(?:[.,]0+)?$/;
const LINE_BREAKS = /\n+/g;
/** The cells of a batch are freed before the garbage collector has to move them. */
const ROWS_PER_BATCH = 500;

/** A well-formed CSV row. */
interface Row {
  /** The number of its first line. */
  lineNo: number;
  text: string;
}

function getCell(cells: readonly string[], column: number | null): string {
  const cell = column === null ? undefined : cells[column];
  if (cell === undefined) {
    return '';
  }
  // Papa Parse keeps the quotes of a cell that has a space before them.
  return (cell[0] === ' ' ? unquoteCell(cell) : null) ?? trimCode(cell);
}

/** Whether, in a row with extra `cells`, an unquoted separator may have moved the code or the quantity. */
function hasShiftedCells(
  cells: readonly string[],
  { columns, columnCount, usualCellCount }: TableLayout,
): boolean {
  const firstExtraColumn =
    cells.length > usualCellCount
      ? Math.min(Math.max(columns.code, columns.quantity ?? 0) + 1, columnCount)
      : columnCount;
  return cells.slice(firstExtraColumn).some(cell => trimCode(cell) !== '');
}

/** Adds `row` from its `cells`. Returns the reason for rejecting it, or `null`. */
function readRow(
  collector: EntryCollector,
  row: Row,
  cells: readonly string[],
  table: TableLayout,
): string | null {
  const { lineNo, text } = row;
  const { columns, separator } = table;
  if (cells.length > table.columnCount && hasShiftedCells(cells, table)) {
    return REJECTION_REASONS.extraCells;
  }
  const codeCell = getCell(cells, columns.code);
  let descriptionCell = getCell(cells, columns.description);
  if (text.includes('\n')) {
    if (codeCell.includes('\n')) {
      return REJECTION_REASONS.codeLineBreak;
    }
    descriptionCell = descriptionCell.replace(LINE_BREAKS, ' ');
  }
  if (columns.quantity === null) {
    const quantityCell = getCell(cells, table.serialQuantityColumn);
    return quantityCell[0] === '0' && ZERO.test(quantityCell)
      ? REJECTION_REASONS.serialNotShipped
      : collector.addRow(lineNo, codeCell, 1, descriptionCell);
  }
  const quantityCell = getCell(cells, columns.quantity);
  if (
    separator === ',' &&
    columns.description === columns.quantity + 1 &&
    isNumberContinuation(descriptionCell) &&
    /^\d{3}\b/.test(descriptionCell) &&
    text.includes(`${quantityCell},${descriptionCell}`)
  ) {
    return REJECTION_REASONS.ambiguousDescription;
  }
  const quantity = parseQuantity(quantityCell, separator);
  return collector.addRow(lineNo, codeCell, quantity, descriptionCell);
}

function readRows(
  collector: EntryCollector,
  rows: readonly Row[],
  table: TableLayout,
): void {
  // The outer line breaks exempt the first row from BOM removal and let the last one end in spaces.
  const csvText = `\n${rows.map(row => row.text).join('\n')}\n`;
  const { data } = Papa.parse<string[]>(csvText, {
    delimiter: table.separator,
    newline: '\n',
  });
  rows.forEach((row, index) => {
    const cells = data[index + 1] ?? [];
    const reason = readRow(collector, row, cells, table);
    if (reason !== null) {
      const text = trimCode(row.text.split('\n').join(' '));
      collector.rejectLine(row.lineNo, text, reason);
    }
  });
}

/**
 * Groups the lines into rows, adds them, and reports all other lines. Papa Parse would let
 * an unclosed quote absorb the rows after it, so a malformed row never reaches it.
 */
export function readTableRows(
  collector: EntryCollector,
  { lines, startIndex, endIndex, headerText }: ListBody,
  table: TableLayout,
): void {
  let rows: Row[] = [];
  // A search from any line before this index would end on the same line, and fail again.
  let failedSearchIndex = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const lineNo = index + 1;
    let text = lines[index] ?? '';
    if (text === '') {
      continue;
    }
    const isBare = isBareLine(text);
    const trimmedText = isBare ? text : trimCode(text);
    if (!isBare && collector.consumeNonDataLine(lineNo, trimmedText)) {
      continue;
    }
    if (trimmedText === headerText) {
      collector.skipLine(lineNo, trimmedText, SKIP_REASONS.header);
      continue;
    }
    let state = getQuoteState(text, table.separator);
    if (state === 'open' && index >= failedSearchIndex) {
      const { lastIndex, isClosed } = findRowEnd(
        lines,
        index,
        endIndex,
        table.separator,
      );
      const rowLines = lines.slice(index, lastIndex + 1);
      if (isClosed && !spansSeveralRows(rowLines, table)) {
        text = rowLines.join('\n');
        state = 'closed';
        index = lastIndex;
      } else {
        failedSearchIndex = lastIndex;
      }
    }
    if (state === 'closed') {
      rows.push({ lineNo, text });
    } else {
      collector.rejectLine(
        lineNo,
        trimmedText,
        REJECTION_REASONS.malformedQuotes,
      );
    }
    if (rows.length === ROWS_PER_BATCH) {
      readRows(collector, rows, table);
      rows = [];
    }
  }
  readRows(collector, rows, table);
}
