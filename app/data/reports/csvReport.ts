import type { FinishedSession, ResultLine } from '../session';
import { createCsvFile, type CsvRow, toTextCell } from './csv';
import type { TextFile } from './report';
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
): TextFile {
  const summaryRows = getSummaryFields(session, lines).map(([label, value]) => [
    label,
    typeof value === 'string' ? toTextCell(value) : value,
  ]);
  return createCsvFile(session, 'report', {
    summaryRows: [...summaryRows, []],
    headings: HEADINGS,
    items: getAllSections(session.mode, lines).flatMap(
      section => section.lines,
    ),
    createRow: createLineRow,
  });
}
