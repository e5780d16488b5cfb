import type { Mode } from '../checklist';
import { trimCode } from '../codeText';
import { expandUpcE, toGtin14 } from '../gtin';
import { MAX_CODE_LENGTH } from '../limits';
import { truncateMiddle } from '../truncateMiddle';
import { cleanScannedValue } from './cleanScannedValue';
import type { EntryIndex } from './EntryIndex';
import { parseGs1Identifiers } from './gs1';

export interface ScannedValue {
  code: string;
  /** `null` for a typed or keyboard-scanner value. */
  symbology: string | null;
}

export interface NearMatch {
  /** The listed code. */
  code: string;
  difference: 'letter_case' | 'leading_zeros' | 'leading_s';
}

const GTIN_SYMBOLOGIES = ['upc-a', 'upc-e', 'ean-8', 'ean-13', 'itf'];
const TYPED_GTIN_PATTERN = /^\d{12,14}$/;

/** Returns the digits of the GTIN that `code` claims to be, before validation. */
function getGtinDigits(code: string, symbology: string | null): string | null {
  if (symbology === null) {
    return TYPED_GTIN_PATTERN.test(code) ? code : null;
  }
  if (symbology === 'upc-e') {
    return expandUpcE(code);
  }
  return GTIN_SYMBOLOGIES.includes(symbology) ? code : null;
}

/** Decides which list entry a scanned value stands for. */
export class CodeMatcher {
  private readonly mode: Mode;
  private readonly entryIndex: EntryIndex;
  /** The camera reads one label in many frames, and parsing GS1 data is slow. */
  private lastMatch: (ScannedValue & { entryCode: string | null }) | null =
    null;

  constructor(mode: Mode, entryIndex: EntryIndex) {
    this.mode = mode;
    this.entryIndex = entryIndex;
  }

  findEntryCode({ code, symbology }: ScannedValue): string | null {
    if (
      this.lastMatch?.code !== code ||
      this.lastMatch.symbology !== symbology
    ) {
      const entryCode = this.matchValue(code, symbology);
      this.lastMatch = { code, symbology, entryCode };
    }
    return this.lastMatch.entryCode;
  }

  /** Returns the code under which a `value` that matches no entry is recorded. */
  getUnlistedCode(value: string): string {
    const code = cleanScannedValue(value);
    if (code.length <= MAX_CODE_LENGTH) {
      return code;
    }
    // A truncated value that equals a listed code would count for that entry.
    let maxLength = MAX_CODE_LENGTH;
    while (this.entryIndex.hasCode(truncateMiddle(code, maxLength))) {
      maxLength -= 1;
    }
    return truncateMiddle(code, maxLength);
  }

  /** Finds an entry that the unlisted `code` resembles. It is a hint, and never counts. */
  findNearMatch(code: string): NearMatch | null {
    const caseVariant = this.entryIndex.findCodeIgnoringCase(code);
    if (caseVariant !== undefined) {
      return { code: caseVariant, difference: 'letter_case' };
    }
    const zeroVariant = this.entryIndex.findCodesIgnoringLeadingZeros(code)[0];
    if (zeroVariant !== undefined) {
      return { code: zeroVariant, difference: 'leading_zeros' };
    }
    const prefixVariant =
      this.findExactCode(code.replace(/^S/, '')) ??
      this.findExactCode(`S${code}`);
    return prefixVariant === null
      ? null
      : { code: prefixVariant, difference: 'leading_s' };
  }

  /** Tries an exact match, then the same GTIN, then the GS1 elements. */
  private matchValue(value: string, symbology: string | null): string | null {
    const code = cleanScannedValue(value);
    if (code.length > MAX_CODE_LENGTH) {
      return null;
    }
    return (
      this.findExactCode(code) ??
      // A list that was captured with a keyboard scanner can contain the prefix.
      this.findExactCode(trimCode(value)) ??
      this.findGtinCode(getGtinDigits(code, symbology)) ??
      this.findGs1Code(value)
    );
  }

  private findExactCode(code: string | null): string | null {
    return code !== null && this.entryIndex.hasCode(code) ? code : null;
  }

  /** Finds nothing when two entries spell the GTIN, because either choice could be wrong. */
  private findGtinCode(digits: string | null): string | null {
    const gtin = digits === null ? null : toGtin14(digits);
    if (gtin === null) {
      return null;
    }
    const [code = null, otherCode] = this.entryIndex
      .findCodesIgnoringLeadingZeros(gtin)
      .filter(listedCode => toGtin14(listedCode) === gtin);
    return otherCode === undefined ? code : null;
  }

  private findGs1Code(value: string): string | null {
    const identifiers = parseGs1Identifiers(value);
    if (identifiers === null) {
      return null;
    }
    const { serialNumber, sscc, gtin } = identifiers;
    return (
      (this.mode === 'serial' ? this.findExactCode(serialNumber) : null) ??
      this.findExactCode(sscc) ??
      this.findGtinCode(gtin)
    );
  }
}
