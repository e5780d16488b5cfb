import { parseBarcode } from 'gs1-barcode-parser-mod';

import { hasValidCheckDigit } from '../gtin';
import {
  cleanScannedValue,
  GROUP_SEPARATOR,
  hasGs1Marker,
} from './cleanScannedValue';

/** The elements of a GS1 element string that can identify a list entry. */
export interface Gs1Identifiers {
  serialNumber: string | null;
  sscc: string | null;
  gtin: string | null;
}

const LEADING_KEY_PATTERN = /^(?:00\d{18}|01\d{14})/;
const KEY_IDENTIFIER_LENGTH = 2;

/** Returns the leading (00) or (01) element if its check digit is valid, otherwise ''. */
function getLeadingKeyElement(elementString: string): string {
  const element = LEADING_KEY_PATTERN.exec(elementString)?.[0];
  return element !== undefined &&
    hasValidCheckDigit(element.slice(KEY_IDENTIFIER_LENGTH))
    ? element
    : '';
}

/** Maps application identifiers to their data, up to the first malformed segment. */
function parseSegments(segments: string[]): Map<string, string> {
  const elements = new Map<string, string>();
  try {
    for (const segment of segments) {
      for (const { ai, raw } of parseBarcode(segment).parsedCodeItems) {
        elements.set(ai, raw);
      }
    }
  } catch {
    // The segments before a malformed one are still valid.
  }
  return elements;
}

/** Returns `null` when the scanned `value` is not a GS1 element string. */
export function parseGs1Identifiers(value: string): Gs1Identifiers | null {
  const elementString = cleanScannedValue(value);
  const keyElement = getLeadingKeyElement(elementString);
  if (keyElement === '' && !hasGs1Marker(value)) {
    return null;
  }
  // `parseBarcode` discards its whole input when one element is unknown to it,
  // so it receives one segment at a time.
  const elements = parseSegments([
    keyElement,
    ...elementString.slice(keyElement.length).split(GROUP_SEPARATOR),
  ]);
  return {
    serialNumber: elements.get('21') ?? null,
    sscc: elements.get('00') ?? null,
    gtin: elements.get('01') ?? null,
  };
}
