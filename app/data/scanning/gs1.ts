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

interface Gs1Element {
  /** The application identifier. */
  ai: string;
  raw: string;
}

const LEADING_KEY_PATTERN = /^(?:00\d{18}|01\d{14})/;
const KEY_AI_LENGTH = 2;
/** Date elements identify no entry, and take `parseBarcode` longer than all others on Hermes. */
const LEADING_DATES_PATTERN = /^(?:1[123567]\d{6})+(?=\d|$)/;

/** Returns the leading (00) or (01) element, if its check digit is valid. */
function parseLeadingKey(elementString: string): Gs1Element | null {
  const text = LEADING_KEY_PATTERN.exec(elementString)?.[0];
  if (text === undefined) {
    return null;
  }
  const raw = text.slice(KEY_AI_LENGTH);
  return hasValidCheckDigit(raw)
    ? { ai: text.slice(0, KEY_AI_LENGTH), raw }
    : null;
}

/**
 * Returns the elements before the first malformed segment. `parseBarcode` discards
 * its whole input when one element is unknown to it, so it receives one segment at a time.
 */
function parseElements(elementString: string): Gs1Element[] {
  const elements: Gs1Element[] = [];
  for (const segment of elementString.split(GROUP_SEPARATOR)) {
    try {
      const text = segment.replace(LEADING_DATES_PATTERN, '');
      elements.push(...parseBarcode(text).parsedCodeItems);
    } catch {
      break;
    }
  }
  return elements;
}

/** Returns `null` when the scanned `value` is not a GS1 element string. */
export function parseGs1Identifiers(value: string): Gs1Identifiers | null {
  const elementString = cleanScannedValue(value);
  const key = parseLeadingKey(elementString);
  if (key === null && !hasGs1Marker(value)) {
    return null;
  }
  const elements =
    key === null
      ? parseElements(elementString)
      : [
          key,
          ...parseElements(elementString.slice(KEY_AI_LENGTH + key.raw.length)),
        ];
  const findData = (ai: string): string | null =>
    elements.find(element => element.ai === ai)?.raw ?? null;
  return {
    serialNumber: findData('21'),
    sscc: findData('00'),
    gtin: findData('01'),
  };
}
