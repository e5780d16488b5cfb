import type { FinishedSession, ResultLine } from '../session';
import {
  CARRIED_HEADING,
  createCsvFile,
  type CsvRow,
  toBooleanCell,
  toTextCell,
} from './csv';
import type { Report } from './report';
import { CATEGORY_LABELS, getAllSections } from './sections';
import { getSummaryFields } from './summary';

const HEADINGS = [
  'Code',
  'Description',
  'Result',
  'Expected',
  'Counted',
  'Difference',
];

function createLineRow(line: ResultLine, isRecount: boolean): CsvRow {
  const row = [
    toTextCell(line.code),
    toTextCell(line.description),
    CATEGORY_LABELS[line.category],
    line.expected,
    line.counted,
    line.diff,
  ];
  if (isRecount) {
    row.push(toBooleanCell(line.carried));
  }
  return row;
}

/** Writes the summary, an empty row, and a table of every line with the discrepancies first. */
export function createCsvReport(
  session: FinishedSession,
  lines: readonly ResultLine[],
): Report {
  const isRecount = session.recountOf !== null;
  const headings = isRecount ? [...HEADINGS, CARRIED_HEADING] : HEADINGS;
  const summaryRows = getSummaryFields(session, lines).map(([label, value]) => [
    label,
    typeof value === 'string' ? toTextCell(value) : value,
  ]);
  // RFC 4180 gives every row the same number of fields.
  const paddedRows = [...summaryRows, []].map<CsvRow>(row =>
    headings.map((_heading, columnIndex) => row[columnIndex] ?? ''),
  );
  const lineRows = getAllSections(session.mode, lines).flatMap(section =>
    section.lines.map(line => createLineRow(line, isRecount)),
  );
  return createCsvFile(
    session,
    'report',
    [...paddedRows, headings].concat(lineRows),
  );
}
