import { trimCode } from '../codeText';
import { REPLACEMENT_CHARACTER } from './codes';
import { EntryCollector } from './EntryCollector';
import { hasSeveralSerialColumns } from './headings';
import { detectLayout, type ListLayout } from './layout';
import { splitLines } from './lines';
import type { ParseOptions } from './parseOptions';
import type { ReportedLine } from './parseResult';
import { readPlainLines } from './plainLines';
import { SKIP_REASONS } from './reasons';
import { readTableRows } from './tableRows';
import { findTotalRow, type TotalRow } from './totalRow';

/** A list's text with its structure and the outcome of its lines. */
export interface ListDocument {
  text: string;
  lines: string[];
  layout: ListLayout;
  totalRow: TotalRow | null;
  collector: EntryCollector;
  hasEncodingErrors: boolean;
  /** Why the columns cannot be used. The body is not read if it is set. */
  columnError: string | null;
}

function getColumnError(
  { header, table }: ListLayout,
  { columns, mode }: ParseOptions,
): string | null {
  if (table === null) {
    return null;
  }
  if (mode === 'serial') {
    return columns === undefined &&
      hasSeveralSerialColumns(header?.headings ?? [])
      ? 'Several columns hold serial numbers, and only one is checked. Choose the code column, or put all serial numbers in one column.'
      : null;
  }
  if (table.columns.quantity === null) {
    return 'Choose the quantity column. The headings don’t single out one column with the quantities to expect.';
  }
  return table.columns.quantity === table.columns.code
    ? 'Choose the quantity column. It can’t be the same as the code column.'
    : null;
}

/** Reports the `sep=` line, the titles and the header row. */
function readPreamble(
  collector: EntryCollector,
  lines: readonly string[],
  { hintIndex, header, bodyIndex }: ListLayout,
): void {
  for (let index = 0; index < bodyIndex; index += 1) {
    const line = lines[index] && trimCode(lines[index] ?? '');
    if (!line) {
      continue;
    }
    if (index === hintIndex) {
      collector.skipLine(index + 1, line, SKIP_REASONS.separatorHint);
    } else if (header !== null && index >= header.startIndex) {
      collector.skipLine(index + 1, line, SKIP_REASONS.header);
    } else if (!collector.consumeNonDataLine(index + 1, line)) {
      collector.skipLine(index + 1, line, SKIP_REASONS.title);
    }
  }
}

/** Reports the total row at `totalIndex` and the comments after it. */
function readFooter(
  collector: EntryCollector,
  lines: readonly string[],
  totalIndex: number,
): void {
  for (let index = totalIndex; index < lines.length; index += 1) {
    const line = trimCode(lines[index] ?? '');
    if (!collector.consumeNonDataLine(index + 1, line)) {
      collector.skipLine(index + 1, line, SKIP_REASONS.total);
    }
  }
}

function compareLineNumbers(first: ReportedLine, second: ReportedLine): number {
  return first.lineNo - second.lineNo;
}

export function readList(text: string, options: ParseOptions): ListDocument {
  const lines = splitLines(text);
  const layout = detectLayout(lines, options);
  const totalRow = findTotalRow(lines, layout);
  const columnError = getColumnError(layout, options);
  const hasEncodingErrors = text.includes(REPLACEMENT_CHARACTER);
  const collector = new EntryCollector(options.mode, hasEncodingErrors);
  const body = {
    text,
    lines,
    startIndex: layout.bodyIndex,
    endIndex: totalRow?.index ?? lines.length,
    headerText: layout.header?.text ?? null,
  };

  readPreamble(collector, lines, layout);
  if (layout.table === null) {
    readPlainLines(collector, body, options.mode, layout.fixedSeparator);
  } else if (columnError === null) {
    readTableRows(collector, body, layout.table);
    // A table's malformed rows are reported before its other rejected rows.
    collector.rejectedLines.sort(compareLineNumbers);
  }
  readFooter(collector, lines, body.endIndex);
  return {
    text,
    lines,
    layout,
    totalRow,
    collector,
    hasEncodingErrors,
    columnError,
  };
}
