import type { Mode } from '../checklist';
import { trimCode } from '../codeText';
import {
  findCellEnd,
  readCellValues,
  skipQuotedSection,
  unquoteCell,
} from './cells';
import type { EntryCollector } from './EntryCollector';
import type { ListBody } from './layout';
import { isBareLine, trimTrailingSeparators } from './lines';
import { isNumberContinuation, parseQuantity } from './quantity';
import { REJECTION_REASONS, SKIP_REASONS } from './reasons';
import { isPlainSeparator } from './separators';

const PLAIN_SEPARATORS = [',', ';', '\t'];

/** Returns the first of `candidates` to occur after the code's quotes in `line`, or a comma. */
export function findPlainSeparator(
  line: string,
  candidates: readonly string[] = PLAIN_SEPARATORS,
): string {
  const start = skipQuotedSection(line, 0);
  let firstIndex = line.length;
  for (let index = 0; index < candidates.length; index += 1) {
    const separatorIndex = line.indexOf(candidates[index] ?? '', start);
    if (separatorIndex !== -1 && separatorIndex < firstIndex) {
      firstIndex = separatorIndex;
    }
  }
  return line[firstIndex] ?? ',';
}

/** Adds a trimmed `line` that is one code. Returns the reason for rejecting it, or `null`. */
function readSerialLine(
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
    ? collector.addRow(lineNo, text, 1, '')
    : REJECTION_REASONS.malformedQuotes;
}

/**
 * Adds a trimmed `line` of code, quantity and description. Returns the reason for rejecting
 * it, or `null`. Malformed quotes stay in a description, because they cannot change a count.
 */
function readQuantityLine(
  collector: EntryCollector,
  lineNo: number,
  line: string,
  separator: string,
  hasQuotes: boolean,
): string | null {
  const codeEnd = hasQuotes
    ? findCellEnd(line, 0, separator)
    : line.indexOf(separator);
  if (codeEnd === -1) {
    return REJECTION_REASONS.missingQuantity;
  }
  const quantityEnd = hasQuotes
    ? findCellEnd(line, codeEnd + 1, separator)
    : line.indexOf(separator, codeEnd + 1);
  const rawQuantity = line.slice(
    codeEnd + 1,
    quantityEnd === -1 ? line.length : quantityEnd,
  );
  const codeCell = unquoteCell(line.slice(0, codeEnd));
  const quantityCell = hasQuotes ? unquoteCell(rawQuantity) : rawQuantity;
  if (codeCell === null || quantityCell === null) {
    return REJECTION_REASONS.malformedQuotes;
  }
  const quantity = parseQuantity(quantityCell, separator);
  if (quantityEnd === -1 || typeof quantity === 'string') {
    return collector.addRow(lineNo, codeCell, quantity, '');
  }
  const description = trimTrailingSeparators(
    trimCode(line.slice(quantityEnd + 1)),
  );
  if (
    separator === ',' &&
    isNumberContinuation(description) &&
    !rawQuantity.includes('"')
  ) {
    return REJECTION_REASONS.ambiguousDescription;
  }
  return collector.addRow(
    lineNo,
    codeCell,
    quantity,
    hasQuotes
      ? (unquoteCell(description) ??
          readCellValues(description, separator).join(separator))
      : description,
  );
}

/** Reads a list without a table: one code, or one code and quantity, per line. */
export function readPlainLines(
  collector: EntryCollector,
  { text, lines, startIndex, endIndex, headerText }: ListBody,
  mode: Mode,
  fixedSeparator: string | null,
): void {
  const textHasQuotes = text.includes('"');
  const candidates = PLAIN_SEPARATORS.filter(separator =>
    text.includes(separator),
  );
  const commonSeparator =
    fixedSeparator ?? (candidates.length === 1 ? candidates[0] : undefined);
  for (let index = startIndex; index < endIndex; index += 1) {
    const rawLine = lines[index];
    if (!rawLine) {
      continue;
    }
    const lineNo = index + 1;
    const isBare = isBareLine(rawLine);
    const line = isBare ? rawLine : trimCode(rawLine);
    if (!isBare && collector.consumeNonDataLine(lineNo, line)) {
      continue;
    }
    let reason: string | null = null;
    if (line === headerText) {
      collector.skipLine(lineNo, line, SKIP_REASONS.header);
    } else if (mode === 'serial') {
      reason = isBare
        ? collector.addRow(lineNo, line, 1, '')
        : readSerialLine(collector, lineNo, line);
    } else if (fixedSeparator !== null && !line.includes(fixedSeparator)) {
      reason = REJECTION_REASONS.missingSeparator;
    } else {
      const separator = commonSeparator ?? findPlainSeparator(line, candidates);
      const hasQuotes = textHasQuotes && line.includes('"');
      reason = readQuantityLine(collector, lineNo, line, separator, hasQuotes);
    }
    if (reason !== null) {
      collector.rejectLine(lineNo, line, reason);
    }
  }
}
