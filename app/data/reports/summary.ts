import dayjs from 'dayjs';

import { MODE_NAMES } from '../formatting';
import { CATEGORIES_BY_MODE } from '../scanning/results';
import type { FinishedSession, ResultLine } from '../session';
import { CATEGORY_LABELS } from './sections';

export type SummaryField = [label: string, value: string | number];

function formatTimestamp(timestampMs: number): string {
  return dayjs(timestampMs).format('YYYY-MM-DD HH:mm:ss [UTC]Z');
}

function getRecountFields(
  { recountOf }: FinishedSession,
  lines: readonly ResultLine[],
): SummaryField[] {
  if (recountOf === null) {
    return [];
  }
  const { sessionId, startedAt } = recountOf;
  return [
    ['Recount of', `Check ${sessionId}, started ${formatTimestamp(startedAt)}`],
    ['Lines carried over', lines.filter(line => line.carried).length],
  ];
}

/** Returns the fields that head a report, without those that are empty or do not apply. */
export function getSummaryFields(
  session: FinishedSession,
  lines: readonly ResultLine[],
): SummaryField[] {
  const { mode, categoryCounts, rejectedLineCount } = session;
  const fields: SummaryField[] = [
    ['List', session.checklistSnapshotName],
    ['Mode', MODE_NAMES[mode]],
    ['Verdict', session.verdict.toUpperCase()],
    ['Rejected list lines (not checked)', rejectedLineCount || ''],
    ['Started', formatTimestamp(session.startedAt)],
    ['Finished', formatTimestamp(session.finishedAt)],
    ['Reference', session.reference],
    ['Checked by', session.checkedBy],
    ['Note', session.note],
    ['Check ID', session.id],
    ...getRecountFields(session, lines),
    ...CATEGORIES_BY_MODE[mode].map<SummaryField>(category => [
      CATEGORY_LABELS[category],
      categoryCounts[category],
    ]),
    ['Ignored codes', categoryCounts.ignored],
    ['Undone scans', session.undoneScanCount],
  ];
  return fields.filter(([, value]) => value !== '');
}
