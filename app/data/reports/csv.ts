import Papa from 'papaparse';

import type { FinishedSession } from '../session';
import { createReportFileName, type TextFile } from './report';

export type CsvRow = (string | number)[];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Bounds the work between two writes to the file, during which the screen cannot update. */
const ROWS_PER_PART = 2_000;
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Digits that lose a leading zero or precision, or that read as a decimal, exponent, date or time. */
const NUMBER_LIKE_PATTERN = /^(?:0\d+|\d{12,}|\d+(?:(?:[.,:/-]|e[+-]?)\d+)+)$/i;

/** Escapes the operator's `text`, so that a spreadsheet neither evaluates nor converts it. */
export function toTextCell(text = ''): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return NUMBER_LIKE_PATTERN.test(text) ? `="${text}"` : text;
}

export function toBooleanCell(value = false): string {
  return value ? 'Yes' : 'No';
}

interface CsvContent<Item> {
  /** The rows above the table. */
  summaryRows: CsvRow[];
  headings: CsvRow;
  items: readonly Item[];
  createRow(item: Item): CsvRow;
}

function formatRows(rows: CsvRow[]): string {
  return `${Papa.unparse(rows, { newline: LINE_END })}${LINE_END}`;
}

function* generateTextParts<Item>({
  summaryRows,
  headings,
  items,
  createRow,
}: CsvContent<Item>): Generator<string> {
  // RFC 4180 gives every row the same number of fields.
  const paddedRows = summaryRows.map(row =>
    headings.map((_heading, columnIndex) => row[columnIndex] ?? ''),
  );
  yield `${BYTE_ORDER_MARK}${formatRows([...paddedRows, headings])}`;
  for (let start = 0; start < items.length; start += ROWS_PER_PART) {
    yield formatRows(items.slice(start, start + ROWS_PER_PART).map(createRow));
  }
}

function addCarriedColumn<Item extends { carried?: true }>(
  content: CsvContent<Item>,
): CsvContent<Item> {
  return {
    ...content,
    headings: content.headings.concat('Carried over'),
    createRow: item =>
      content.createRow(item).concat(toBooleanCell(item.carried)),
  };
}

/**
 * Writes `content` as RFC 4180 text, with a "Carried over" column for a recount.
 * Excel needs the byte order mark to read it as UTF-8.
 */
export function createCsvFile<Item extends { carried?: true }>(
  session: FinishedSession,
  title: string,
  content: CsvContent<Item>,
): TextFile {
  const fullContent =
    session.recountOf === null ? content : addCarriedColumn(content);
  return {
    fileName: createReportFileName(session, `${title}.csv`),
    mimeType: 'text/csv',
    textParts: { [Symbol.iterator]: () => generateTextParts(fullContent) },
  };
}
