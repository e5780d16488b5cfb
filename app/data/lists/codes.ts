import type { Mode } from '../checklist';
import { toGtin14 } from '../gtin';
import { isSpreadsheetError } from './lines';
import { REJECTION_REASONS } from './reasons';

export const REPLACEMENT_CHARACTER = '\uFFFD';
/** Requires a decimal mark or a plus sign, so that a part number such as `100E10` does not match. */
const SCIENTIFIC_NOTATION = /^\d+(?:[.,]\d+[eE][+-]?|[eE]\+)\d+$/;

/** Returns the reason for rejecting a `code` that a spreadsheet has damaged, or `null`. */
export function getDamageReason(code: string): string | null {
  if (code[0] === '#' && isSpreadsheetError(code)) {
    return REJECTION_REASONS.codeSpreadsheetError;
  }
  // The regular expression is too slow on Hermes to run on every code.
  return (code.includes('E') || code.includes('e')) &&
    SCIENTIFIC_NOTATION.test(code)
    ? REJECTION_REASONS.codeScientific
    : null;
}

/**
 * Returns the key under which codes count as repeated: `code` itself or, for a
 * GTIN in quantity mode, its shortest valid spelling (8 or at least 11 digits).
 */
export function getCodeKey(code: string, mode: Mode): string {
  if (code[0] !== '0' || mode === 'serial' || toGtin14(code) === null) {
    return code;
  }
  let zeroCount = 1;
  while (code[zeroCount] === '0') {
    zeroCount += 1;
  }
  const digitCount = code.length - zeroCount;
  return code.slice(digitCount <= 8 ? -8 : -Math.max(digitCount, 11));
}
