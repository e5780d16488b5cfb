import {
  type Checklist,
  type ChecklistEntry,
  countUnits,
} from '@app/data/checklist';
import type { KeyValueStorage } from '@app/modules/storage';

import {
  type Collection,
  readRowCount,
  readRows,
  ROWS_PER_CHUNK,
  serializeRowCount,
  writeRows,
} from './chunks';
import { DamagedDataError } from './errors';
import { getRevisionPrefix, type RevisionReference } from './keys';
import { isChecklistEntry, isString } from './rowGuards';

const TEXT_SEGMENT_LENGTH = 100_000;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

/** What a checklist or session header states about its entries. Every `Session` is one. */
export type Revision = RevisionReference &
  Pick<Checklist, 'entryCount' | 'unitCount'>;

export function getCurrentRevision(checklist: Checklist): Revision {
  const { id, revisionId, entryCount, unitCount } = checklist;
  return { checklistId: id, revisionId, entryCount, unitCount };
}

export function assertEntriesMatch(
  { revisionId, entryCount, unitCount }: Revision,
  entries: readonly ChecklistEntry[],
): void {
  if (entries.length !== entryCount || countUnits(entries) !== unitCount) {
    throw new DamagedDataError(
      `Revision ${revisionId} does not have ${entryCount} entries with ${unitCount} units.`,
    );
  }
}

function getEntryCollection(
  revision: RevisionReference,
): Collection<ChecklistEntry> {
  return {
    prefix: getRevisionPrefix(revision, 'entries'),
    rowsPerChunk: ROWS_PER_CHUNK,
    isRow: isChecklistEntry,
  };
}

export function writeEntries(
  storage: KeyValueStorage,
  revision: RevisionReference,
  entries: readonly ChecklistEntry[],
): Promise<void> {
  return writeRows(storage, getEntryCollection(revision), entries);
}

export async function readEntries(
  storage: KeyValueStorage,
  revision: Revision,
): Promise<ChecklistEntry[]> {
  const collection = getEntryCollection(revision);
  const entries = await readRows(storage, collection, revision.entryCount);
  assertEntriesMatch(revision, entries);
  return entries;
}

function getTextCollection(revision: RevisionReference): Collection<string> {
  const prefix = getRevisionPrefix(revision, 'text');
  return { prefix, rowsPerChunk: 1, isRow: isString };
}

/** Never splits a surrogate pair, whose halves have no UTF-8 encoding. */
function splitText(text: string): string[] {
  const segments: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + TEXT_SEGMENT_LENGTH;
    if (HIGH_SURROGATE.test(text.charAt(end - 1))) {
      end += 1;
    }
    segments.push(text.slice(start, end));
    start = end;
  }
  return segments;
}

export async function writeEditorText(
  storage: KeyValueStorage,
  revision: RevisionReference,
  text: string | null,
): Promise<void> {
  const collection = getTextCollection(revision);
  const segments = splitText(text ?? '');
  await writeRows(storage, collection, segments);
  await storage.setItem(
    ...serializeRowCount(collection.prefix, segments.length),
  );
}

/** Returns `null` when the revision was saved without editor text. */
export async function readEditorText(
  storage: KeyValueStorage,
  revision: RevisionReference,
): Promise<string | null> {
  const collection = getTextCollection(revision);
  const segmentCount = await readRowCount(storage, collection.prefix);
  const segments = await readRows(storage, collection, segmentCount);
  return segmentCount === 0 ? null : segments.join('');
}
