import { formatNumber } from '../formatting';
import { MAX_ENTRY_COUNT } from '../limits';
import type { ColumnSelection, ParseOptions } from './parseOptions';
import type { ParsedChecklist } from './parseResult';
import { type ListDocument, readList } from './readList';
import { getWarnings } from './warnings';

const NO_ENTRIES = 'No valid entries found.';
/** The start of a PDF, RTF, XML or HTML document, which need not contain a NUL character. */
const DOCUMENT_SIGNATURE =
  /^\s*(?:%PDF-|\{\\rtf|<\?xml|<!doctype|<html|<table)/i;
const SIGNATURE_LENGTH = 200;

function createRefusal(error: string): ParsedChecklist {
  return {
    error,
    isRefused: true,
    entries: [],
    unitCount: 0,
    rejectedLines: [],
    skippedLines: [],
    warnings: [],
    hasHeaderRow: false,
    availableColumns: [],
    columns: null,
    hasEncodingErrors: false,
  };
}

function getColumnsInUse(
  { layout }: ListDocument,
  { mode }: ParseOptions,
): ColumnSelection | null {
  if (layout.table !== null) {
    return layout.table.columns;
  }
  const columnCount = layout.availableColumns.length;
  return mode === 'quantity' && columnCount > 0
    ? { code: 0, quantity: 1, description: columnCount > 2 ? 2 : null }
    : null;
}

function getError({ collector, columnError }: ListDocument): string | null {
  const entryCount = collector.entries.length;
  if (entryCount > MAX_ENTRY_COUNT) {
    return `This list has ${formatNumber(entryCount)} entries, and the limit is ${formatNumber(MAX_ENTRY_COUNT)}. Split it into smaller lists.`;
  }
  if (entryCount > 0 || columnError !== null) {
    return columnError;
  }
  return collector.rejectedLines.length > 0
    ? `${NO_ENTRIES} Each rejected line says what to correct.`
    : `${NO_ENTRIES} Put one code on each line. Lines that start with # are comments.`;
}

/** Parses a list's `text`. It never throws: every failure is part of the result. */
export function parseChecklist(
  text: string,
  options: ParseOptions,
): ParsedChecklist {
  if (
    text.includes('\0') ||
    DOCUMENT_SIGNATURE.test(text.slice(0, SIGNATURE_LENGTH))
  ) {
    return createRefusal(
      `${NO_ENTRIES} This is not a plain text file. If it is a spreadsheet, save it as “CSV UTF-8” and import that.`,
    );
  }
  const list = readList(text, options);
  const { collector, layout } = list;
  const error = getError(list);
  const isEmpty =
    collector.entries.length + collector.rejectedLines.length === 0 &&
    layout.table === null &&
    layout.header === null;
  // The operator must be able to take back a choice that caused the error.
  const isAutomatic =
    options.hasHeaderRow === undefined && options.columns === undefined;
  if (
    error !== null &&
    isAutomatic &&
    (isEmpty || collector.entries.length > MAX_ENTRY_COUNT)
  ) {
    return { ...createRefusal(error), skippedLines: collector.skippedLines };
  }
  return {
    error,
    isRefused: false,
    entries: collector.entries,
    unitCount: collector.unitCount,
    rejectedLines: collector.rejectedLines,
    skippedLines: collector.skippedLines,
    warnings: getWarnings(list, options.mode),
    hasHeaderRow: layout.header !== null,
    availableColumns: layout.availableColumns,
    columns: getColumnsInUse(list, options),
    hasEncodingErrors: list.hasEncodingErrors,
  };
}
