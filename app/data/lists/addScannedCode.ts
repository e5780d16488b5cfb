import type { ChecklistEntry } from '../checklist';
import { trimCode } from '../codeText';
import { formatNumber } from '../formatting';
import { toGtin14 } from '../gtin';
import { MAX_CODE_LENGTH, MAX_ENTRY_COUNT, MAX_QUANTITY } from '../limits';
import { cleanScannedValue } from '../scanning/cleanScannedValue';
import { CodeMatcher, type ScannedValue } from '../scanning/CodeMatcher';
import { EntryIndex } from '../scanning/EntryIndex';
import { parseGs1Identifiers } from '../scanning/gs1';
import { readCellValues, splitRawCells } from './cells';
import { REPLACEMENT_CHARACTER } from './codes';
import { formatCodeCell } from './formatCell';
import type { FormatOptions } from './parseOptions';
import { findPlainSeparator } from './plainLines';
import { parseQuantity } from './quantity';
import { type ListDocument, readList } from './readList';
import { findRowEnd, getQuoteState } from './rowBoundaries';

const UNSUPPORTED_CHARACTERS = ['\n', '\r', '\0', REPLACEMENT_CHARACTER];

interface ScannedCodeResult {
  text: string;
  outcome: 'added' | 'incremented' | 'duplicate' | 'refused';
  /** The code's expected quantity in `text`. */
  quantity: number;
  /** Operator text, set when `outcome` is `refused`. */
  reason?: string;
}

let lastRead: { options: FormatOptions; list: ListDocument } | null = null;

/** Each scan starts from the text that the scan before it has read, so that result is kept. */
function readListOnce(text: string, options: FormatOptions): ListDocument {
  if (lastRead?.options !== options || lastRead.list.text !== text) {
    lastRead = { options, list: readList(text, options) };
  }
  return lastRead.list;
}

function getRefusalReason(
  code: string,
  entry: ChecklistEntry | undefined,
  { collector, columnError }: ListDocument,
): string | null {
  if (code === '') {
    return 'This barcode is empty. Scan another one.';
  }
  if (code.length > MAX_CODE_LENGTH) {
    return `This barcode is longer than ${MAX_CODE_LENGTH} characters. Scan another barcode on the label.`;
  }
  if (UNSUPPORTED_CHARACTERS.some(character => code.includes(character))) {
    return 'This barcode has several lines or unreadable characters. Scan another barcode on the label.';
  }
  if (columnError !== null) {
    return 'The headings don’t say which column is the quantity. Name exactly one column “Quantity”, then scan again.';
  }
  if (entry === undefined && collector.entries.length >= MAX_ENTRY_COUNT) {
    return `A list holds up to ${formatNumber(MAX_ENTRY_COUNT)} entries. Start another list.`;
  }
  return entry?.expectedQty === MAX_QUANTITY
    ? `The quantity of this code is already ${formatNumber(MAX_QUANTITY)}, the highest possible.`
    : null;
}

function formatNewRow(
  code: string,
  { layout: { table, fixedSeparator } }: ListDocument,
  { mode }: FormatOptions,
): string {
  const { code: codeColumn, quantity: quantityColumn } = table?.columns ?? {
    code: 0,
    quantity: mode === 'quantity' ? 1 : null,
  };
  const cells = new Array<string>(
    Math.max(codeColumn, quantityColumn ?? 0) + 1,
  ).fill('');
  cells[codeColumn] = formatCodeCell(code);
  if (quantityColumn !== null) {
    cells[quantityColumn] = '1';
  }
  return cells.join(table?.separator ?? fixedSeparator ?? ',');
}

/** Inserts `row` above the total row, or else after the last line that is not empty. */
function insertRow({ lines, totalRow }: ListDocument, row: string): string[] {
  let index = totalRow?.index ?? lines.length;
  while (index > 0 && lines[index - 1] === '') {
    index -= 1;
  }
  return [...lines.slice(0, index), row, ...lines.slice(index)];
}

/** Adds 1 to the quantity cell of the row that starts at line `index`, and keeps its other cells as typed. */
function incrementRow(
  { lines, layout: { table, fixedSeparator } }: ListDocument,
  index: number,
): string[] {
  const firstLine = lines[index] ?? '';
  const lastIndex =
    table !== null && getQuoteState(firstLine, table.separator) === 'open'
      ? findRowEnd(lines, index, lines.length, table.separator).lastIndex
      : index;
  const row =
    table === null
      ? trimCode(firstLine)
      : lines.slice(index, lastIndex + 1).join('\n');
  const separator =
    table?.separator ?? fixedSeparator ?? findPlainSeparator(row);
  const column = table?.columns.quantity ?? 1;
  const quantity = parseQuantity(
    readCellValues(row, separator)[column] ?? '',
    separator,
  );
  const cells = splitRawCells(row, separator);
  // Quotes are kept, because they can separate the quantity from a numeric description.
  cells[column] = (cells[column] ?? '').replace(
    /\d(?:.*\d)?/,
    String(Number(quantity) + 1),
  );
  return [
    ...lines.slice(0, index),
    cells.join(separator),
    ...lines.slice(lastIndex + 1),
  ];
}

/**
 * Returns the code that `scannedValue` stands for in the list `text`: that of the
 * entry which a check would count it for, or else the code of a new entry.
 */
export function resolveScannedCode(
  text: string,
  scannedValue: ScannedValue,
  options: FormatOptions,
): string {
  const { entries } = readListOnce(text, options).collector;
  const entryCode = new CodeMatcher(
    options.mode,
    new EntryIndex(entries),
  ).findEntryCode(scannedValue);
  // Cartons of one product differ in the rest of their GS1 label, such as the lot.
  const gtin =
    options.mode === 'quantity'
      ? parseGs1Identifiers(scannedValue.code)?.gtin
      : null;
  return (
    entryCode ?? toGtin14(gtin ?? '') ?? cleanScannedValue(scannedValue.code)
  );
}

/** Adds one unit of `scannedCode` to the list `text`, and leaves all other lines as they are. */
export function addScannedCode(
  text: string,
  scannedCode: string,
  options: FormatOptions,
): ScannedCodeResult {
  const code = trimCode(scannedCode);
  const list = readListOnce(text, options);
  const entry = list.collector.findEntry(code);
  const quantity = entry?.expectedQty ?? 0;
  const reason = getRefusalReason(code, entry, list);
  if (reason !== null) {
    return { text, outcome: 'refused', quantity, reason };
  }
  if (entry !== undefined && options.mode === 'serial') {
    return { text, outcome: 'duplicate', quantity };
  }

  const newLines =
    entry === undefined
      ? insertRow(list, formatNewRow(code, list, options))
      : incrementRow(list, entry.lineNo - 1);
  const newText = newLines.join('\n');
  // An edit can change how other lines are read, for example by closing a stray quote.
  const { collector } = readListOnce(newText, options);
  if (
    collector.findEntry(code)?.expectedQty !== quantity + 1 ||
    collector.unitCount !== list.collector.unitCount + 1 ||
    collector.rejectedLines.length !== list.collector.rejectedLines.length
  ) {
    return {
      text,
      outcome: 'refused',
      quantity,
      reason:
        'Adding this code would change how other lines are read. Correct the rejected lines, or type the code in.',
    };
  }
  return {
    text: newText,
    outcome: entry === undefined ? 'added' : 'incremented',
    quantity: quantity + 1,
  };
}
