import type { FinishedSession, ResultLine } from '../session';
import { createCsvFile, createTableRows, type CsvRow, toTextCell } from './csv';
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

function createLineRow(line: ResultLine): CsvRow {
  return [
    toTextCell(line.code),
    toTextCell(line.description),
    CATEGORY_LABELS[line.category],
    line.expected,
    line.counted,
    line.diff,
  ];
}

/** Writes the summary, an empty row, and a table of every line with the discrepancies first. */
export function createCsvReport(
  session: FinishedSession,
  lines: readonly ResultLine[],
): Report {
  const tableRows = createTableRows(
    session,
    HEADINGS,
    getAllSections(session.mode, lines).flatMap(section => section.lines),
    createLineRow,
  );
  const summaryRows = getSummaryFields(session, lines).map(([label, value]) => [
    label,
    typeof value === 'string' ? toTextCell(value) : value,
  ]);
  // RFC 4180 gives every row the same number of fields.
  const [headingRow = []] = tableRows;
  const paddedRows = [...summaryRows, []].map<CsvRow>(row =>
    headingRow.map((_heading, columnIndex) => row[columnIndex] ?? ''),
  );
  return createCsvFile(session, 'report', paddedRows.concat(tableRows));
}
