const GTIN_14_LENGTH = 14;
const CHAR_CODE_ZERO = 48;
const UPC_E = /^[01]\d{7}$/;

/** Whether `digits` has only digits and ends in the GS1 modulo-10 check digit of the others. */
export function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  let weight = 1;
  for (let index = digits.length - 1; index >= 0; index -= 1) {
    const digit = digits.charCodeAt(index) - CHAR_CODE_ZERO;
    if (digit < 0 || digit > 9) {
      return false;
    }
    sum += digit * weight;
    weight = 4 - weight;
  }
  return digits.length > 1 && sum % 10 === 0;
}

/**
 * Pads a GTIN of 8 or 11 to 14 digits to 14 digits, or returns `null` for any other `code`.
 * Eleven digits are a UPC-A whose leading zero a spreadsheet removed.
 */
export function toGtin14(code: string): string | null {
  const { length } = code;
  const hasGtinLength =
    length === 8 || (length >= 11 && length <= GTIN_14_LENGTH);
  return hasGtinLength && hasValidCheckDigit(code)
    ? code.padStart(GTIN_14_LENGTH, '0')
    : null;
}

/** Restores the zeros of the 10 UPC-A data digits from the 6 UPC-E data digits. */
function expandUpcEData(data: string): string {
  const patternDigit = data.charAt(5);
  switch (patternDigit) {
    case '0':
    case '1':
    case '2':
      return `${data.slice(0, 2)}${patternDigit}0000${data.slice(2, 5)}`;
    case '3':
      return `${data.slice(0, 3)}00000${data.slice(3, 5)}`;
    case '4':
      return `${data.slice(0, 4)}00000${data.charAt(4)}`;
    default:
      return `${data.slice(0, 5)}0000${patternDigit}`;
  }
}

/** Expands an 8-digit UPC-E to its 12-digit UPC-A, or returns `null` if `code` is not a valid UPC-E. */
export function expandUpcE(code: string): string | null {
  if (!UPC_E.test(code)) {
    return null;
  }
  const upcA = `${code.charAt(0)}${expandUpcEData(code.slice(1, 7))}${code.charAt(7)}`;
  return hasValidCheckDigit(upcA) ? upcA : null;
}
