import { MAX_QUANTITY } from '../limits';
import { REJECTION_REASONS } from './reasons';

const DIGITS = /^\d+$/;
/** One comma or period before three digits: a thousands separator or a decimal mark. */
const AMBIGUOUS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ZERO_FRACTION = /^(\d+)[.,]0+$/;
/** Groups of three digits, then optionally a zero fraction after a different mark. */
const GROUPED_DIGITS =
  /^([1-9]\d{0,2}([ \u00A0\u2009\u202F'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
const NUMBER_CONTINUATION =
  /^(?:\d+|\d{3}\.\d+) ?(?:pcs?|pieces|ea|each|units?|stk)?\.?$/i;

/** Whether `text`, after a quantity and a comma, could be the rest of that number, as in `1,000`. */
export function isNumberContinuation(text: string): boolean {
  return NUMBER_CONTINUATION.test(text);
}

function checkRange(quantity: number): number | string {
  return quantity >= 1 && quantity <= MAX_QUANTITY
    ? quantity
    : REJECTION_REASONS.quantityOutOfRange;
}

/** Returns the quantity in `text`, or the reason for rejecting it. `separator` is that of its row. */
export function parseQuantity(
  text: string,
  separator: string,
): number | string {
  if (DIGITS.test(text)) {
    return checkRange(Number(text));
  }
  if (text === '') {
    return REJECTION_REASONS.missingQuantity;
  }
  if (AMBIGUOUS_GROUP.test(text)) {
    // A locale that separates cells with commas has no decimal comma.
    return separator === ',' && text.includes(',')
      ? checkRange(Number(text.replace(',', '')))
      : REJECTION_REASONS.ambiguousQuantity;
  }
  const integerPart = (ZERO_FRACTION.exec(text) ??
    GROUPED_DIGITS.exec(text))?.[1];
  return integerPart === undefined
    ? REJECTION_REASONS.invalidQuantity
    : checkRange(Number(integerPart.replace(/\D/g, '')));
}
