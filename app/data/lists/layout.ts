import { trimCode } from '../codeText';
import { readCellValues } from './cells';
import {
  detectColumns,
  findQuantityColumn,
  getUsualCellCount,
  listColumns,
} from './columns';
import { findHeaderRow, type HeaderRow } from './headerRow';
import { findLineIndexes, isDataLine } from './lines';
import type { ColumnSelection, ParseOptions } from './parseOptions';
import type { AvailableColumn } from './parseResult';
import {
  detectSeparator,
  getConfiguredSeparator,
  parseSeparatorHint,
} from './separators';

const SAMPLE_ROW_COUNT = 30;

export interface TableLayout {
  separator: string;
  columns: ColumnSelection;
  /** The number of cells that a row may fill. */
  columnCount: number;
  /** The number of cells in most rows, empty trailing ones included. */
  usualCellCount: number;
  /** In a serial table, the only quantity column. A row with 0 in it is not being shipped. */
  serialQuantityColumn: number | null;
}

/** The structure of a list's text, derived from its first lines and the options. */
export interface ListLayout {
  /** The index of the `sep=` line, or -1. */
  hintIndex: number;
  /** The separator that the setting or the `sep=` line prescribes. */
  fixedSeparator: string | null;
  header: HeaderRow | null;
  /** The index of the first line after the `sep=` line and the header row. */
  bodyIndex: number;
  /** `null` when the body is in the plain format. */
  table: TableLayout | null;
  availableColumns: AvailableColumn[];
}

/** The body of a list: the lines from `startIndex` up to, but excluding, `endIndex`. */
export interface ListBody {
  /** The whole text of the list. */
  text: string;
  lines: readonly string[];
  startIndex: number;
  endIndex: number;
  /** The header row's text, which a paginated report repeats. */
  headerText: string | null;
}

function createTableLayout(
  separator: string,
  header: HeaderRow | null,
  sampleRows: string[][],
  { mode, columns: chosenColumns }: ParseOptions,
): TableLayout | null {
  const headings = header?.separator ? header.headings : null;
  const columns =
    chosenColumns ?? (headings && detectColumns(headings, sampleRows, mode));
  if (columns === null) {
    return null;
  }
  const usualCellCount = getUsualCellCount(sampleRows);
  // Without headings, an extra cell is harmless if it cannot shift a value in use.
  const isShiftPossible = mode === 'quantity' || columns.code > 0;
  return {
    separator,
    columns: mode === 'serial' ? { ...columns, quantity: null } : columns,
    columnCount:
      headings?.length ??
      (isShiftPossible
        ? Math.max(usualCellCount, (columns.description ?? 0) + 1)
        : Infinity),
    usualCellCount,
    serialQuantityColumn:
      mode === 'serial' ? findQuantityColumn(headings ?? []) : null,
  };
}

export function detectLayout(
  lines: readonly string[],
  options: ParseOptions,
): ListLayout {
  const [firstIndex = 0] = findLineIndexes(
    lines,
    0,
    1,
    line => trimCode(line) !== '',
  );
  const hintSeparator = parseSeparatorHint(lines[firstIndex] ?? '');
  const hintIndex = hintSeparator === null ? -1 : firstIndex;
  const startIndex = hintSeparator === null ? firstIndex : firstIndex + 1;
  const fixedSeparator = getConfiguredSeparator(options) ?? hintSeparator;
  const header =
    options.hasHeaderRow === false
      ? null
      : findHeaderRow(
          lines,
          startIndex,
          fixedSeparator,
          options.hasHeaderRow === true,
        );
  const bodyIndex = header?.endIndex ?? startIndex;

  const sampleLines = findLineIndexes(
    lines,
    bodyIndex,
    SAMPLE_ROW_COUNT,
    isDataLine,
  ).map(index => lines[index] ?? '');
  const separator =
    header?.separator ?? detectSeparator(sampleLines, fixedSeparator);
  const sampleRows = sampleLines.map(line => readCellValues(line, separator));
  return {
    hintIndex,
    fixedSeparator,
    header,
    bodyIndex,
    table:
      separator === null
        ? null
        : createTableLayout(separator, header, sampleRows, options),
    availableColumns: listColumns(header?.headings ?? [], sampleRows),
  };
}
