import type { ScanEvent } from '../scan';
import type { FinishedSession } from '../session';
import {
  CARRIED_HEADING,
  createCsvFile,
  type CsvRow,
  toBooleanCell,
  toTextCell,
} from './csv';
import { createIsoTimeFormatter } from './isoTime';
import type { Report } from './report';
import { CATEGORY_LABELS } from './sections';

const HEADINGS = [
  'Time',
  'Code',
  'Raw code',
  'Symbology',
  'Source',
  'Quantity',
  'Result',
  'Undone',
];

function formatResult({ result, ignored }: ScanEvent): string {
  const label = result === 'ok' ? 'OK' : CATEGORY_LABELS[result];
  return ignored ? `${label} (ignored)` : label;
}

function createEventRow(
  event: ScanEvent,
  time: string,
  isRecount: boolean,
): CsvRow {
  const row = [
    time,
    toTextCell(event.code),
    toTextCell(event.rawCode),
    toTextCell(event.symbology ?? ''),
    event.source,
    event.quantity,
    formatResult(event),
    toBooleanCell(event.undone),
  ];
  if (isRecount) {
    row.push(toBooleanCell(event.carried));
  }
  return row;
}

/** Writes one row per scan, undone ones included, in the order of `events`. */
export function createScanLogReport(
  session: FinishedSession,
  events: readonly ScanEvent[],
): Report {
  const isRecount = session.recountOf !== null;
  const headings: CsvRow = isRecount
    ? [...HEADINGS, CARRIED_HEADING]
    : HEADINGS;
  const formatTime = createIsoTimeFormatter();
  const eventRows = events.map(event =>
    createEventRow(event, formatTime(event.scannedAt), isRecount),
  );
  return createCsvFile(session, 'scan log', [headings].concat(eventRows));
}
