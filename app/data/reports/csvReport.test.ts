import {
  createReportSession,
  createResultLine,
  FINISHED_AT,
  getReportText,
  parseCsvRows,
  STARTED_AT,
} from '../../../test/scanning/reportBuilders';
import { createCsvReport } from './csvReport';

const LINES = [
  createResultLine('BOX', 'exact', 2, 2, { carried: true }),
  createResultLine('MODEL', 'ignored', 0, 4),
  createResultLine('U1', 'not_on_list', 0, 1),
  createResultLine('TAPE', 'short', 12, 11, { description: 'Tape, 2" wide' }),
];

function createReport(overrides = {}, lines = LINES) {
  return createCsvReport(createReportSession(lines, overrides), lines);
}

function getSummary(report) {
  return Object.fromEntries(parseCsvRows(report));
}

function getTable(report) {
  const rows = parseCsvRows(report);
  return rows.slice(rows.findIndex(row => row[0] === 'Code'));
}

function getCodeCell(code) {
  return getTable(
    createReport({}, [createResultLine(code, 'exact', 1, 1)]),
  )[1][0];
}

test('begins with a byte order mark and ends every row with CRLF', () => {
  expect(getReportText(createReport())).toMatch(/^\uFEFF([^\r\n]*\r\n)+$/);
});

test('gives every row the same number of fields', () => {
  expect(new Set(parseCsvRows(createReport()).map(row => row.length))).toEqual(
    new Set([6]),
  );
});

test('lists discrepancies, then ignored codes, then correct lines', () => {
  expect(getTable(createReport())).toEqual([
    ['Code', 'Description', 'Result', 'Expected', 'Counted', 'Difference'],
    ['TAPE', 'Tape, 2" wide', 'Short', '12', '11', '-1'],
    ['U1', '', 'Not on list', '0', '1', '1'],
    ['MODEL', '', 'Ignored', '0', '4', '4'],
    ['BOX', '', 'Exact', '2', '2', '0'],
  ]);
});

test('states the details of the check', () => {
  const report = createReport({
    reference: 'PO 77',
    checkedBy: 'Dock 4',
    note: 'Wet pallet,\nphoto taken',
    rejectedLineCount: 2,
    undoneScanCount: 3,
  });
  expect(getSummary(report)).toMatchObject({
    List: 'Inbound 2208',
    Mode: 'Quantity Check',
    Verdict: 'FAIL',
    'Rejected list lines (not checked)': '2',
    Reference: 'PO 77',
    'Checked by': 'Dock 4',
    Note: 'Wet pallet,\nphoto taken',
    'Ignored codes': '1',
    'Undone scans': '3',
  });
});

test.each([
  ['Started', STARTED_AT],
  ['Finished', FINISHED_AT],
])('states the time "%s" with its UTC offset', (label, timestampMs) => {
  const [, date, time, offset] = /^(\S+) (\S+) UTC([+-]\d\d:\d\d)$/.exec(
    getSummary(createReport())[label],
  );
  expect(Date.parse(`${date}T${time}${offset}`)).toBe(timestampMs);
});

test('omits empty details and a rejected line count of zero', () => {
  expect(getReportText(createReport())).not.toMatch(
    /Rejected|Reference|Checked by|Note|Recount/,
  );
});

describe('recount', () => {
  const report = createReport({
    recountOf: { sessionId: 'session-1', startedAt: STARTED_AT },
  });

  test('names the first check', () => {
    expect(getSummary(report)['Recount of']).toMatch(
      /^Check session-1, started 2027-01-1\d /,
    );
  });

  test('marks the carried lines', () => {
    expect(getTable(report).map(row => row[6])).toEqual([
      'Carried over',
      'No',
      'No',
      'No',
      'Yes',
    ]);
  });
});

describe('text in a spreadsheet', () => {
  test.each([
    '=1+1',
    '+49',
    '-5',
    '@SUM(A1)',
    '\tA',
    '\rA',
    '=A1\nB',
    '="007"',
  ])('escapes the formula %j', code => {
    expect(getCodeCell(code)).toBe(`'${code}`);
  });

  test.each(['00815', '400638133393', '12E5', '1.10', '3-4', '1/2', '10:30'])(
    'protects %s from conversion',
    code => {
      expect(getCodeCell(code)).toBe(`="${code}"`);
    },
  );

  test.each(['815', '40063813339', 'A-007', 'Größe 箱'])(
    'leaves %s as it is',
    code => {
      expect(getCodeCell(code)).toBe(code);
    },
  );

  test('escapes the details that the operator typed', () => {
    const report = createReport({
      checklistSnapshotName: '=A1',
      reference: '0042',
      checkedBy: '@dock',
      note: '- wet',
    });
    expect(getSummary(report)).toMatchObject({
      List: "'=A1",
      Reference: '="0042"',
      'Checked by': "'@dock",
      Note: "'- wet",
    });
  });

  test('escapes a description', () => {
    const lines = [
      createResultLine('BOX', 'exact', 1, 1, { description: '=A1' }),
    ];
    expect(getTable(createReport({}, lines))[1][1]).toBe("'=A1");
  });
});

test('names the file after the list and the finish time', () => {
  expect(createReport({ checklistSnapshotName: 'PO 7/8' }).fileName).toMatch(
    /^PO 7_8 2027-01-1\d \d{4} report\.csv$/,
  );
});

test('keeps every line, once and in order, in a report of several text parts', () => {
  const codes = Array.from({ length: 4001 }, (_, index) => `K${index}`);
  const lines = codes.map(code => createResultLine(code, 'exact', 1, 1));
  const rows = parseCsvRows(createCsvReport(createReportSession(lines), lines));
  expect(rows.slice(-4002).map(([code]) => code)).toEqual(['Code', ...codes]);
});
