import { trimCode } from '../codeText';
import {
  skipQuotedSection,
  splitRawCells,
  unquoteCell,
  unwrapTextFormula,
} from './cells';
import type { EntryCollector } from './EntryCollector';
import { trimTrailingSeparators } from './lines';
import { isNumberContinuation, parseQuantity } from './quantity';
import { REJECTION_REASONS } from './reasons';
import { isPlainSeparator } from './separators';

const PLAIN_SEPARATOR = /[,;\t]/;

/** Returns the first comma, tab or semicolon after the code's quotes in `line`. */
export function findPlainSeparator(line: string): string | undefined {
  const unquotedText = line.slice(skipQuotedSection(line, 0));
  return unquotedText[unquotedText.search(PLAIN_SEPARATOR)];
}

/** Adds a trimmed `line` that is one code. Returns the reason for rejecting it, or `null`. */
export function readSerialLine(
  collector: EntryCollector,
  lineNo: number,
  line: string,
): string | null {
  const text = trimTrailingSeparators(line);
  const codeCell = unquoteCell(text);
  if (codeCell !== null) {
    return collector.addRow(lineNo, codeCell, 1, '');
  }
  return isPlainSeparator(text[skipQuotedSection(text, 0)])
    ? REJECTION_REASONS.quotedColumns
    : REJECTION_REASONS.malformedQuotes;
}

/** Joins the cells after the quantity. Malformed quotes are kept, because they cannot change a count. */
function readDescription(
  rawCells: readonly string[],
  separator: string,
): string {
  const text = trimTrailingSeparators(
    trimCode(
      rawCells.length === 3
        ? (rawCells[2] ?? '')
        : rawCells.slice(2).join(separator),
    ),
  );
  return unquoteCell(text) ?? text;
}

/** Adds a trimmed `line` of code, quantity and description. Returns the reason for rejecting it, or `null`. */
export function readQuantityLine(
  collector: EntryCollector,
  lineNo: number,
  line: string,
  fixedSeparator: string | null,
): string | null {
  const separator = fixedSeparator ?? findPlainSeparator(line) ?? ',';
  const rawCells = splitRawCells(line, separator);
  if (rawCells.length === 1 && fixedSeparator !== null) {
    return REJECTION_REASONS.missingSeparator;
  }
  const rawQuantity = rawCells[1] ?? '';
  const codeCell = unquoteCell(rawCells[0] ?? '');
  const quantityCell = unquoteCell(rawQuantity);
  if (codeCell === null || quantityCell === null) {
    return REJECTION_REASONS.malformedQuotes;
  }
  const quantity = parseQuantity(unwrapTextFormula(quantityCell), separator);
  const rawNextCell = rawCells[2];
  if (rawNextCell === undefined || typeof quantity === 'string') {
    return collector.addRow(lineNo, codeCell, quantity, '');
  }
  if (
    separator === ',' &&
    isNumberContinuation(trimCode(rawNextCell)) &&
    !rawQuantity.includes('"')
  ) {
    return REJECTION_REASONS.ambiguousDescription;
  }
  return collector.addRow(
    lineNo,
    codeCell,
    quantity,
    readDescription(rawCells, separator),
  );
}
