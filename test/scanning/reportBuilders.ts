import Papa from 'papaparse';

import { countCategories, getVerdict } from '@app/data/scanning/results';

export const STARTED_AT = Date.UTC(2027, 0, 11, 9, 30, 5);
export const FINISHED_AT = Date.UTC(2027, 0, 11, 10, 2, 47);

/** The header fields that reports read, for a finished session with `lines`. */
export function createReportSession(lines, overrides = {}) {
  const categoryCounts = countCategories(lines);
  return {
    id: 'session-2',
    checklistSnapshotName: 'Inbound 2208',
    mode: 'quantity',
    verdict: getVerdict(categoryCounts),
    startedAt: STARTED_AT,
    finishedAt: FINISHED_AT,
    reference: '',
    checkedBy: '',
    note: '',
    recountOf: null,
    rejectedLineCount: 0,
    undoneScanCount: 0,
    categoryCounts,
    ...overrides,
  };
}

export function createResultLine(
  code,
  category,
  expected,
  counted,
  overrides = {},
) {
  return {
    code,
    category,
    expected,
    counted,
    diff: counted - expected,
    ...overrides,
  };
}

export function getReportText(report) {
  return Array.from(report.textParts).join('');
}

export function parseCsvRows(report) {
  return Papa.parse(getReportText(report).trimEnd(), { delimiter: ',' }).data;
}
