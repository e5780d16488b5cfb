import type { KeyValueStorage } from '@app/modules/storage';

import type { KeyValuePair } from '../batches';
import { collectGarbage } from '../garbageCollection';
import {
  getRevisionIds,
  type Headers,
  serializeChecklist,
  serializeNewSession,
  type StoredHeaders,
} from '../headers';
import { writeResultLines } from '../resultLines';
import {
  getCurrentRevision,
  writeEditorText,
  writeEntries,
} from '../revisions';
import { writeLogRecords } from '../scanLog';
import { insertAtomically } from '../transactions';
import type { ByteSource } from './LineReader';
import { readBackup } from './readBackup';

interface BackupImport {
  source: ByteSource;
  /** The checklists and sessions to take from `source`. None of them is stored. */
  added: Headers;
  stored: StoredHeaders;
  reportProgress(fraction: number): Promise<void>;
}

/** Streams the chunks into the storage, then makes all headers visible at once. */
export async function importBackup(
  storage: KeyValueStorage,
  { source, added, stored, reportProgress }: BackupImport,
): Promise<void> {
  // A tombstone left by an earlier deletion may list a key that is written here.
  await collectGarbage(storage, stored);

  const addedIds = new Set(
    [...added.checklists, ...added.sessions].map(({ id }) => id),
  );
  const addedRevisionIds = getRevisionIds(added);
  const rootPairs: KeyValuePair[] = [];
  await readBackup(source, async (item, fraction) => {
    if (item.type === 'revision' && addedRevisionIds.has(item.revisionId)) {
      // A revision is immutable, so writing a stored one again can only repair it.
      await writeEntries(storage, item, item.entries);
    } else if (item.type === 'checklist' && addedIds.has(item.checklist.id)) {
      const revision = getCurrentRevision(item.checklist);
      await writeEditorText(storage, revision, item.editorText);
      rootPairs.push(...serializeChecklist(item.checklist));
    } else if (item.type === 'session' && addedIds.has(item.session.id)) {
      await writeLogRecords(storage, item.session.id, item.records);
      await writeResultLines(storage, item.session.id, item.resultLines);
      rootPairs.push(...serializeNewSession(item.session, item.records.length));
    }
    await reportProgress(fraction);
  });
  await insertAtomically(storage, rootPairs);
}
