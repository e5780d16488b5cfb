import type { GroupedListSection } from '@app/components/GroupedList';
import type { Mode } from '@app/data/checklist';
import { CATEGORIES_BY_MODE } from '@app/data/scanning/results';
import { filterByQuery } from '@app/data/search';
import type { ResultCategory, ResultLine } from '@app/data/session';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

/** A quantity table starts with a row of column headings. */
export type ResultRow = ResultLine | 'headings';

function createSection(
  lines: readonly ResultLine[],
  mode: Mode,
  category: ResultCategory,
  hasTitle: boolean,
): GroupedListSection<ResultRow> {
  const categoryLines = lines.filter(line => line.category === category);
  const hasHeadings = mode === 'quantity' && categoryLines.length > 0;
  return {
    key: category,
    title: hasTitle ? CATEGORY_APPEARANCES[category].label : undefined,
    rows: hasHeadings ? ['headings', ...categoryLines] : categoryLines,
  };
}

/** Returns the lines of one tab, followed by the ignored codes. */
export function createTabSections(
  lines: readonly ResultLine[],
  mode: Mode,
  category: ResultCategory,
): GroupedListSection<ResultRow>[] {
  return [
    createSection(lines, mode, category, false),
    createSection(lines, mode, 'ignored', true),
  ];
}

/** Returns the lines of all tabs that match `query`, under their tab's name. */
export function createSearchSections(
  lines: readonly ResultLine[],
  mode: Mode,
  query: string,
): GroupedListSection<ResultRow>[] {
  const matchingLines = filterByQuery(lines, query, line => [
    line.code,
    line.description,
  ]);
  const categories: ResultCategory[] = [...CATEGORIES_BY_MODE[mode], 'ignored'];
  return categories.map(category =>
    createSection(matchingLines, mode, category, true),
  );
}
