import {
  createReportSession,
  parseCsvRows,
  STARTED_AT,
} from '../../../test/scanning/reportBuilders';
import { createScanLogReport } from './scanLogReport';

const EVENT = {
  code: 'K1',
  symbology: null,
  source: 'manual',
  quantity: 1,
  scannedAt: STARTED_AT,
  result: 'ok',
  undone: false,
  ignored: false,
};

function createRows(eventOverrides, sessionOverrides) {
  const events = eventOverrides.map(overrides => ({ ...EVENT, ...overrides }));
  return parseCsvRows(
    createScanLogReport(createReportSession([], sessionOverrides), events),
  );
}

test('has only the headings when nothing was scanned', () => {
  expect(createRows([])).toEqual([
    [
      'Time',
      'Code',
      'Raw code',
      'Symbology',
      'Source',
      'Quantity',
      'Result',
      'Undone',
    ],
  ]);
});

test('writes every field of an undone camera scan', () => {
  const [, row] = createRows([
    {
      code: '042100005264',
      rawCode: '0042100005264',
      symbology: 'ean-13',
      source: 'camera',
      quantity: 24,
      result: 'over',
      undone: true,
    },
  ]);
  expect(row.slice(1)).toEqual([
    '="042100005264"',
    '="0042100005264"',
    'ean-13',
    'camera',
    '24',
    'Over',
    'Yes',
  ]);
});

test('writes each time to the second with its UTC offset, in any order', () => {
  const timestamps = [
    0,
    4000,
    55_000,
    56_000,
    -3_600_000,
    180 * 86_400_000,
  ].map(offsetMs => STARTED_AT + offsetMs);
  const times = createRows(
    timestamps.map(timestampMs => ({ scannedAt: timestampMs + 999 })),
  )
    .slice(1)
    .map(row => row[0]);
  expect(
    times
      .filter(time => /T\d\d:\d\d:\d\d[+-]\d\d:\d\d$/.test(time))
      .map(Date.parse),
  ).toEqual(timestamps);
});

test('marks a scan of an ignored code', () => {
  expect(createRows([{ result: 'not_on_list', ignored: true }])[1][6]).toBe(
    'Not on list (ignored)',
  );
});

test('marks the carried scans of a recount', () => {
  const rows = createRows([{ carried: true }, {}], {
    recountOf: { sessionId: 'session-1', startedAt: 0 },
  });
  expect(rows.map(row => row[8])).toEqual(['Carried over', 'Yes', 'No']);
});
