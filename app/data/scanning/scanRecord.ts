import { MAX_CODE_LENGTH } from '../limits';
import type { ScanRecord, ScanSource } from '../scan';
import { truncateMiddle } from '../truncateMiddle';
import type { CodeMatcher } from './CodeMatcher';

export interface ScanInput {
  value: string;
  symbology: string | null;
  source: ScanSource;
  scannedAt: number;
}

/** Matches `input.value` against the list. Returns `null` for a blank value. */
export function createScanRecord(
  matcher: CodeMatcher,
  { value, symbology, source, scannedAt }: ScanInput,
): ScanRecord | null {
  const code =
    matcher.findEntryCode({ code: value, symbology }) ??
    matcher.getUnlistedCode(value);
  if (code === '') {
    return null;
  }
  const record: ScanRecord = {
    type: 'scan',
    code,
    symbology,
    source,
    quantity: 1,
    scannedAt,
  };
  const rawCode = truncateMiddle(value, MAX_CODE_LENGTH);
  if (rawCode !== code) {
    record.rawCode = rawCode;
  }
  return record;
}
