import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_FILE_SIZE_BYTES, MAX_NAME_LENGTH } from '../limits';
import { OperatorError } from '../OperatorError';
import { truncateText } from './cells';
import type { TextEncoding } from './parseOptions';

const FILE_EXTENSION = /\.(txt|csv|tsv)$/i;

/** Throws an `OperatorError` if `sizeBytes` exceeds `MAX_FILE_SIZE_BYTES`. */
export function assertChecklistFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new OperatorError(
      'File too large',
      'This file is larger than 2 MB. Delete the columns you don’t need, or split it into smaller lists.',
    );
  }
}

/** Decodes `bytes`. A UTF-8 or UTF-16 byte order mark overrides `encoding`. */
export function decodeChecklistFile(
  bytes: Uint8Array,
  encoding: TextEncoding = 'utf-8',
): string {
  return legacyHookDecode(bytes, encoding);
}

/** Derives a name that satisfies `checklistNameSchema` from `fileName`. */
export function getDefaultChecklistName(fileName: string): string {
  const baseName = fileName.replace(FILE_EXTENSION, '').trim();
  return truncateText(baseName, MAX_NAME_LENGTH) || 'Imported list';
}
