import { trimCode } from '../codeText';
import { MAX_QUANTITY } from '../limits';
import { unwrapTextFormula } from './cells';
import { REJECTION_REASONS } from './reasons';

const CHAR_CODE_ZERO = 48;

/** One comma or period before three digits: a thousands separator or a decimal mark. */
const AMBIGUOUS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_DIGITS = /^(\d+)(?:[.,]0+)?$/;
/** Groups of three digits, then optionally a zero fraction after a different mark. */
const GROUPED_DIGITS =
  /^([1-9]\d{0,2}([ \u00A0\u2009\u202F'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
const NUMBER_CONTINUATION =
  /^(?:\d+|\d{3}\.\d+) ?(?:pcs?|pieces|ea|each|units?|stk)?\.?\s*(?:,|$)/i;

/** Whether `text`, after a quantity and a comma, could start with the rest of that number, as in `1,000`. */
export function isNumberContinuation(text: string): boolean {
  return (text[0] ?? '') <= '9' && NUMBER_CONTINUATION.test(text);
}

/** Returns the value of `text` if it has only digits, or else -1. */
function parseDigits(text: string): number {
  let value = 0;
  for (let index = 0; index < text.length; index += 1) {
    const digit = text.charCodeAt(index) - CHAR_CODE_ZERO;
    if (digit < 0 || digit > 9) {
      return -1;
    }
    value = value * 10 + digit;
  }
  return value;
}

/** Returns the integer that a spreadsheet's number format stands for, or the reason for rejecting it. */
function parseFormattedNumber(
  cell: string,
  separator: string,
): number | string {
  const text = unwrapTextFormula(trimCode(cell));
  if (text === '') {
    return REJECTION_REASONS.missingQuantity;
  }
  if (text.charAt(0) > '9') {
    return REJECTION_REASONS.invalidQuantity;
  }
  // A locale that separates cells with commas has no decimal comma.
  if (
    AMBIGUOUS_GROUP.test(text) &&
    !(separator === ',' && text.includes(','))
  ) {
    return REJECTION_REASONS.ambiguousQuantity;
  }
  const integerPart = (GROUPED_DIGITS.exec(text) ??
    UNGROUPED_DIGITS.exec(text))?.[1];
  return integerPart === undefined
    ? REJECTION_REASONS.invalidQuantity
    : Number(integerPart.replace(/\D/g, ''));
}

/** Returns the quantity in an unquoted `cell`, or the reason for rejecting it. `separator` is that of its row. */
export function parseQuantity(
  cell: string,
  separator: string,
): number | string {
  const digitValue = cell === '' ? -1 : parseDigits(cell);
  const value =
    digitValue === -1 ? parseFormattedNumber(cell, separator) : digitValue;
  return typeof value === 'string' || (value >= 1 && value <= MAX_QUANTITY)
    ? value
    : REJECTION_REASONS.quantityOutOfRange;
}
