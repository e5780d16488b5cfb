import type { Mode } from '../checklist';
import type {
  CategoryCounts,
  ResultCategory,
  ResultLine,
  Verdict,
} from '../session';

/** The tabs of the Results screen, in order. */
export const CATEGORIES_BY_MODE: Record<Mode, readonly ResultCategory[]> = {
  serial: ['missing', 'not_on_list', 'duplicate', 'matched'],
  quantity: ['short', 'over', 'not_on_list', 'exact'],
};

/** The categories that fail a check. */
export const DISCREPANCY_CATEGORIES: readonly ResultCategory[] = [
  'missing',
  'short',
  'over',
  'not_on_list',
  'duplicate',
];

export function countCategories(lines: readonly ResultLine[]): CategoryCounts {
  const counts: CategoryCounts = {
    missing: 0,
    short: 0,
    over: 0,
    not_on_list: 0,
    duplicate: 0,
    ignored: 0,
    matched: 0,
    exact: 0,
  };
  for (const line of lines) {
    counts[line.category] += 1;
  }
  return counts;
}

export function countDiscrepancies(counts: CategoryCounts): number {
  return DISCREPANCY_CATEGORIES.reduce(
    (sum, category) => sum + counts[category],
    0,
  );
}

export function getVerdict(counts: CategoryCounts): Verdict {
  return countDiscrepancies(counts) === 0 ? 'pass' : 'fail';
}
