import type { ScanEvent } from '../scan';
import type { FinishedSession } from '../session';
import { createCsvFile, type CsvRow, toBooleanCell, toTextCell } from './csv';
import { createIsoTimeFormatter } from './isoTime';
import type { TextFile } from './report';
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

function createEventRow(event: ScanEvent, time: string): CsvRow {
  return [
    time,
    toTextCell(event.code),
    toTextCell(event.rawCode),
    toTextCell(event.symbology ?? ''),
    event.source,
    event.quantity,
    formatResult(event),
    toBooleanCell(event.undone),
  ];
}

/** Writes one row per scan, undone ones included, in the order of `events`. */
export function createScanLogReport(
  session: FinishedSession,
  events: readonly ScanEvent[],
): TextFile {
  const formatTime = createIsoTimeFormatter();
  return createCsvFile(session, 'scan log', {
    summaryRows: [],
    headings: HEADINGS,
    items: events,
    createRow: event => createEventRow(event, formatTime(event.scannedAt)),
  });
}
