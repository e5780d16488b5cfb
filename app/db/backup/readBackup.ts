import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { OperatorError } from '@app/data/OperatorError';

import { convertDamageToNull, DamagedDataError } from '../errors';
import { parseJson } from '../json';
import { FORMAT_VERSION } from '../keys';
import {
  type BackupItem,
  lineSchema,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_TEXT,
  type Preamble,
  preambleSchema,
  type RevisionItem,
  updateChecksum,
} from './format';
import { type ByteSource, LineReader } from './LineReader';
import { assertItemIsConsistent } from './validation';

const MAX_PREAMBLE_LENGTH = 1024;
const versionSchema = preambleSchema.pick({
  format: true,
  formatVersion: true,
});

type ItemListener = (item: BackupItem, fraction: number) => Promise<void>;

function parsePreamble(line: Uint8Array): Preamble {
  const value = parseJson(utf8toStringLoose(line));
  if (
    (versionSchema.safeParse(value).data?.formatVersion ?? 0) > FORMAT_VERSION
  ) {
    throw new OperatorError(
      'This backup is from a newer version',
      'Update Tallydock, then restore it again. Nothing was changed.',
    );
  }
  const { data } = preambleSchema.safeParse(value);
  if (data === undefined) {
    throw new OperatorError(
      'This file is not a Tallydock backup',
      'Choose a file that was made with “Back up to a file”. Nothing was changed.',
    );
  }
  return data;
}

function getItemId(item: BackupItem): string {
  if (item.type === 'revision') {
    return item.revisionId;
  }
  return item.type === 'checklist' ? item.checklist.id : item.session.id;
}

async function readItems(
  source: ByteSource,
  onItem: ItemListener,
): Promise<Preamble> {
  const reader = new LineReader(source);
  const firstLine =
    (await reader.readLine(MAX_PREAMBLE_LENGTH)) ?? new Uint8Array(0);
  const preamble = parsePreamble(firstLine);
  const ids = new Set<string>();
  let checksum = updateChecksum(0, firstLine);
  let revision: RevisionItem | null = null;

  for (
    let line = await reader.readLine();
    line !== null;
    line = await reader.readLine()
  ) {
    const offset = reader.getOffset();
    const item = lineSchema.safeParse(parseJson(utf8toStringLoose(line))).data;
    if (
      item?.type === 'end' &&
      item.checksum === checksum &&
      offset === source.sizeBytes
    ) {
      return preamble;
    }
    if (item === undefined || item.type === 'end' || ids.has(getItemId(item))) {
      throw new DamagedDataError(
        `The line before offset ${offset} is invalid.`,
      );
    }
    if (item.type === 'revision') {
      revision = item;
    } else {
      assertItemIsConsistent(item, revision);
    }
    ids.add(getItemId(item));
    checksum = updateChecksum(checksum, line);
    await onItem(item, offset / source.sizeBytes);
  }
  throw new DamagedDataError('The backup has no end line.');
}

/**
 * Passes each valid item to `onItem`, with the fraction of the file read so far.
 * The file as a whole is valid only once this has resolved. Rejects with
 * `OperatorError` for an invalid file.
 */
export async function readBackup(
  source: ByteSource,
  onItem: ItemListener,
): Promise<Preamble> {
  if (source.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new OperatorError(
      'This file is too large',
      `A Tallydock backup is at most ${MAX_BACKUP_SIZE_TEXT}. Choose another file. Nothing was changed.`,
    );
  }
  const preamble = await convertDamageToNull(readItems(source, onItem));
  if (preamble === null) {
    throw new OperatorError(
      'This backup is incomplete or damaged',
      'Copy the file onto this phone again, or choose another backup. Nothing was changed.',
    );
  }
  return preamble;
}
