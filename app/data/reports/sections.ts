import type { Mode } from '../checklist';
import {
  CATEGORIES_BY_MODE,
  DISCREPANCY_CATEGORIES,
} from '../scanning/results';
import type { ResultCategory, ResultLine } from '../session';

export const CATEGORY_LABELS: Record<ResultCategory, string> = {
  missing: 'Missing',
  short: 'Short',
  over: 'Over',
  not_on_list: 'Not on list',
  duplicate: 'Duplicate',
  ignored: 'Ignored',
  matched: 'Matched',
  exact: 'Exact',
};

export interface ReportSection {
  category: ResultCategory;
  lines: ResultLine[];
}

function groupLines(
  categories: readonly ResultCategory[],
  lines: readonly ResultLine[],
): ReportSection[] {
  return categories.map(category => ({
    category,
    lines: lines.filter(line => line.category === category),
  }));
}

/** Groups the lines that need the reader's attention: the discrepancies, then the ignored codes. */
export function getExceptionSections(
  lines: readonly ResultLine[],
): ReportSection[] {
  return groupLines([...DISCREPANCY_CATEGORIES, 'ignored'], lines);
}

/** Groups all lines, with the matched or exact ones last. */
export function getAllSections(
  mode: Mode,
  lines: readonly ResultLine[],
): ReportSection[] {
  const correctCategories = CATEGORIES_BY_MODE[mode].filter(
    category => !DISCREPANCY_CATEGORIES.includes(category),
  );
  return [
    ...getExceptionSections(lines),
    ...groupLines(correctCategories, lines),
  ];
}
