import Papa from 'papaparse';

import type { FinishedSession } from '../session';
import { createReportFileName, type Report } from './report';

export type CsvRow = (string | number)[];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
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

/** Returns the heading row and one row per item. A recount gains a "Carried over" column. */
export function createTableRows<Item extends { carried?: true }>(
  session: FinishedSession,
  headings: CsvRow,
  items: readonly Item[],
  createRow: (item: Item) => CsvRow,
): CsvRow[] {
  if (session.recountOf === null) {
    return [headings].concat(items.map(createRow));
  }
  return [headings.concat('Carried over')].concat(
    items.map(item => createRow(item).concat(toBooleanCell(item.carried))),
  );
}

/** Writes `rows` as RFC 4180 text. Excel needs the byte order mark to read it as UTF-8. */
export function createCsvFile(
  session: FinishedSession,
  title: string,
  rows: CsvRow[],
): Report {
  const csv = Papa.unparse(rows, { newline: LINE_END });
  return {
    fileName: createReportFileName(session, `${title}.csv`),
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${csv}${LINE_END}`,
  };
}
