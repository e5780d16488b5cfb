import type { Mode } from '../checklist';
import { getCodeRank, getDescriptionRank, isQuantityHeading } from './headings';
import type { ColumnSelection } from './parseOptions';
import type { AvailableColumn } from './parseResult';

/** Added to a heading's rank, so that every column with real codes comes first. */
const LINE_NUMBER_PENALTY = 10;
const EMPTY_COLUMN_PENALTY = 20;

type Rows = readonly (readonly string[])[];

function getSample(rows: Rows, column: number): string {
  return rows.find(cells => cells[column])?.[column] ?? '';
}

/** Whether `values` starts with 1, 2, 3 (or is 1, 2), as a column of line numbers does. */
export function isLineNumberSequence(
  values: readonly (string | undefined)[],
): boolean {
  return (
    values.length > 1 &&
    values.slice(0, 3).every((value, index) => value === String(index + 1))
  );
}

/** Returns the index of the first lowest rank, ignoring -1, or `null` if there is none. */
function findBestRankIndex(ranks: readonly number[]): number | null {
  const index = ranks.indexOf(Math.min(...ranks.filter(rank => rank !== -1)));
  return index === -1 ? null : index;
}

function rankCodeColumn(
  heading: string,
  values: readonly (string | undefined)[],
  mode: Mode,
): number {
  const rank = getCodeRank(heading, mode);
  if (rank === -1) {
    return rank;
  }
  if (!values.some(Boolean)) {
    return rank + EMPTY_COLUMN_PENALTY;
  }
  return isLineNumberSequence(values) ? rank + LINE_NUMBER_PENALTY : rank;
}

/** Returns `null` unless exactly one of `headings` qualifies. */
export function findQuantityColumn(headings: readonly string[]): number | null {
  return headings.filter(isQuantityHeading).length === 1
    ? headings.findIndex(isQuantityHeading)
    : null;
}

/** Chooses the columns of a table. */
export function detectColumns(
  headings: readonly string[],
  sampleRows: Rows,
  mode: Mode,
): ColumnSelection {
  const codeRanks = headings.map((heading, column) =>
    rankCodeColumn(
      heading,
      sampleRows.map(cells => cells[column]),
      mode,
    ),
  );
  const firstOtherColumn = headings.findIndex(
    heading =>
      heading !== '' &&
      !isQuantityHeading(heading) &&
      getDescriptionRank(heading) === -1,
  );
  const code = findBestRankIndex(codeRanks) ?? Math.max(firstOtherColumn, 0);
  return {
    code,
    quantity: mode === 'quantity' ? findQuantityColumn(headings) : null,
    description: findBestRankIndex(
      headings.map((heading, column) =>
        column === code ? -1 : getDescriptionRank(heading),
      ),
    ),
  };
}

/** Describes the columns that the operator can choose from: none if only the first has content. */
export function listColumns(
  headings: readonly string[],
  sampleRows: Rows,
): AvailableColumn[] {
  const cellCount = Math.max(
    headings.length,
    ...sampleRows.map(cells => cells.length),
  );
  const columns = Array.from({ length: cellCount }, (_, column) => ({
    heading: headings[column] || null,
    sample: getSample(sampleRows, column),
  }));
  const filledCount =
    columns
      .map(({ heading, sample }) => heading !== null || sample !== '')
      .lastIndexOf(true) + 1;
  return filledCount > 1 ? columns.slice(0, filledCount) : [];
}

/** Returns the most frequent number of cells in `sampleRows`, the lowest one in a tie. */
export function getUsualCellCount(sampleRows: Rows): number {
  const cellCounts = sampleRows
    .map(cells => cells.length)
    .sort((a, b) => a - b);
  const frequencies = cellCounts.map(
    count => cellCounts.lastIndexOf(count) - cellCounts.indexOf(count),
  );
  return cellCounts[frequencies.indexOf(Math.max(...frequencies))] ?? 0;
}
