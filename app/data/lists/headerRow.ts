import { trimCode } from '../codeText';
import {
  isTextFormula,
  MAX_COLUMN_COUNT,
  readCellValues,
  unquoteCell,
} from './cells';
import { isCodeHeading, isKnownHeading } from './headings';
import { findLineIndexes, isDataLine } from './lines';
import { ANY_SEPARATOR, detectSeparator } from './separators';

const MAX_CANDIDATE_COUNT = 10;
const MAX_WRAPPED_LINE_COUNT = 4;

const NUMERIC_CELL = /^[\s="]*[+-]?\d[\d\s.]*["\s]*$/;
/** A first column headed `#`, which would otherwise make the line a comment. */
const NUMBER_SIGN_HEADING = /^# ?[,;\t|]/;
/** Several words, or a label and its value such as `Order,4471`. */
const TITLE = /[^\s,;] +[^\s,;]|^[^\d,;\t]+[,;\t]+[^\s,;]/;

export interface HeaderRow {
  startIndex: number;
  /** The index after its last line. A heading with wrapped text spans several lines. */
  endIndex: number;
  text: string;
  /** `null` when the row is a single cell. */
  separator: string | null;
  headings: string[];
}

function hasOddQuoteCount(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

function readCandidate(
  lines: readonly string[],
  startIndex: number,
  fixedSeparator: string | null,
): HeaderRow {
  let text = lines[startIndex] ?? '';
  let lineCount = 1;
  if (hasOddQuoteCount(text) && /(?:^|[,;\t|])"[^"]*$/.test(text)) {
    for (let count = 2; count <= MAX_WRAPPED_LINE_COUNT; count += 1) {
      const joinedText = lines.slice(startIndex, startIndex + count).join(' ');
      if (!hasOddQuoteCount(joinedText)) {
        text = joinedText;
        lineCount = count;
        break;
      }
    }
  }
  const separator = detectSeparator([text], fixedSeparator);
  return {
    startIndex,
    endIndex: startIndex + lineCount,
    text: trimCode(text),
    separator,
    headings: readCellValues(text, separator),
  };
}

function getFilledHeadings(row: HeaderRow): string[] {
  return row.headings.filter(heading => heading !== '');
}

function hasNumericCell(row: HeaderRow): boolean {
  return row.text
    .split(ANY_SEPARATOR, MAX_COLUMN_COUNT)
    .some(cell => NUMERIC_CELL.test(cell));
}

/** Returns the number of known headings in `row`, or 0 if it cannot be the header row. */
function scoreCandidate(
  row: HeaderRow,
  rowsAbove: readonly HeaderRow[],
): number {
  const headings = getFilledHeadings(row);
  if (hasNumericCell(row) || !headings.some(isCodeHeading)) {
    return 0;
  }
  if (headings.length === 1) {
    const isLiteralCode = isTextFormula(unquoteCell(row.text) ?? '');
    return !isLiteralCode && rowsAbove.every(({ text }) => TITLE.test(text))
      ? 1
      : 0;
  }
  const unknownHeadings = headings.filter(heading => !isKnownHeading(heading));
  // `Part number,AB-12` is a title, and `AB-12,Laptop,Asset` is an entry.
  const hasValue = unknownHeadings.some(
    text => /\d/.test(text) && (headings.length === 2 || text === headings[0]),
  );
  return hasValue ? 0 : headings.length - unknownHeadings.length;
}

/** Returns the first row, or the first row of several text cells if only one-cell titles precede it. */
function getForcedHeaderRow(rows: readonly HeaderRow[]): HeaderRow | null {
  const row = rows.find(
    candidate =>
      getFilledHeadings(candidate).length > 1 || !TITLE.test(candidate.text),
  );
  return row && getFilledHeadings(row).length > 1 && !hasNumericCell(row)
    ? row
    : (rows[0] ?? null);
}

/**
 * Finds the header row among the first data lines from `startIndex` on: the first one with
 * the most known headings. With `isForced`, a row with unknown headings is accepted too.
 */
export function findHeaderRow(
  lines: readonly string[],
  startIndex: number,
  fixedSeparator: string | null,
  isForced: boolean,
): HeaderRow | null {
  const candidates = findLineIndexes(
    lines,
    startIndex,
    MAX_CANDIDATE_COUNT,
    line => isDataLine(NUMBER_SIGN_HEADING.test(line) ? line.slice(1) : line),
  ).map(index => readCandidate(lines, index, fixedSeparator));
  const scores = candidates.map((row, index) =>
    scoreCandidate(row, candidates.slice(0, index)),
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 0) {
    return candidates[scores.indexOf(bestScore)] ?? null;
  }
  return isForced ? getForcedHeaderRow(candidates) : null;
}
