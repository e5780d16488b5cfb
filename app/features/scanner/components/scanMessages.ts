import type { Mode } from '@app/data/checklist';
import { formatDayAndTime, formatTime, isToday } from '@app/data/dates';
import { formatCount, formatNumber } from '@app/data/formatting';
import type { ScanTotals } from '@app/data/scan';
import type { ScanRow } from '@app/data/scanning/rows';
import { isCheckComplete } from '@app/data/scanTotals';
import { truncateMiddle } from '@app/data/truncateMiddle';

import type { ScanProblem } from '../slice';
import type { ProblemText } from './ProblemBanner';

const MAX_INLINE_CODE_LENGTH = 14;
const MAX_INLINE_DESCRIPTION_LENGTH = 36;

const NEAR_MATCH_DIFFERENCES = {
  letter_case: 'letter case differs',
  leading_zeros: 'leading zeros differ',
  leading_s: 'a leading S differs',
};

const RESULT_NAMES = {
  ok: 'OK',
  duplicate: 'Duplicate',
  not_on_list: 'Not on list',
  over: 'Over',
};

/** "7 of 12". */
export function formatProgress(counted: number, expected: number): string {
  return `${formatNumber(counted)} of ${formatNumber(expected)}`;
}

/** The text of the problem toast and of the screen reader's announcement. */
export function formatScanOutcome(row: ScanRow): string {
  const resultName = row.ignored ? 'Ignored' : RESULT_NAMES[row.result];
  return `${resultName}: ${truncateMiddle(row.code, MAX_INLINE_CODE_LENGTH)}`;
}

function formatProblemTitle({ row, firstScannedAt }: ScanProblem): string {
  if (row.result === 'over') {
    return `Too many: ${formatProgress(row.countAfterScan, row.expectedQty)}`;
  }
  if (row.result === 'not_on_list') {
    return 'Not on the list';
  }
  if (firstScannedAt === null) {
    return 'Already scanned';
  }
  return isToday(firstScannedAt)
    ? `Already scanned at ${formatTime(firstScannedAt)}`
    : `Already scanned: ${formatDayAndTime(firstScannedAt)}`;
}

export function formatProblem(problem: ScanProblem): ProblemText {
  const { row, nearMatch } = problem;
  return {
    title: formatProblemTitle(problem),
    code: row.code,
    detail: nearMatch
      ? `List has ${truncateMiddle(nearMatch.code, MAX_INLINE_CODE_LENGTH)}: ${NEAR_MATCH_DIFFERENCES[nearMatch.difference]}`
      : row.description &&
        truncateMiddle(row.description, MAX_INLINE_DESCRIPTION_LENGTH),
  };
}

/** Says what is still missing or flagged, and which verdict that gives. */
export function formatFinishMessage(mode: Mode, totals: ScanTotals): string {
  if (isCheckComplete(totals)) {
    return 'Everything on the list is in and nothing is flagged, so the result will be PASS.';
  }
  const { remainingUnitCount, remainingEntryCount, problemCount } = totals;
  const missingText =
    mode === 'serial'
      ? formatCount(remainingUnitCount, 'item')
      : `${formatCount(remainingUnitCount, 'unit')} of ${formatCount(remainingEntryCount, 'code')}`;
  const reasons = [
    remainingUnitCount > 0 &&
      `${missingText} ${remainingUnitCount === 1 ? 'is' : 'are'} still missing`,
    problemCount > 0 &&
      `${formatCount(problemCount, 'scan is', 'scans are')} flagged`,
  ];
  return `${reasons.filter(Boolean).join(' and ')}, so the result will be FAIL.`;
}
