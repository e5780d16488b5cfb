import type { Checklist } from '@app/data/checklist';
import type { LogRecord } from '@app/data/scan';
import type { Session } from '@app/data/session';
import type { KeyValueStorage } from '@app/modules/storage';

import { convertDamageToNull } from '../errors';
import { countIds, type StoredHeaders } from '../headers';
import { FORMAT_VERSION } from '../keys';
import { readResultLines } from '../resultLines';
import {
  getCurrentRevision,
  readEditorText,
  readEntries,
  type Revision,
} from '../revisions';
import { BackupFileWriter } from './BackupFileWriter';
import { BACKUP_FORMAT_NAME, type RevisionItem } from './format';
import { assertItemIsConsistent, type OwnerItem } from './validation';

interface BackupSource {
  storage: KeyValueStorage;
  headers: StoredHeaders;
  readLogRecords(session: Session): Promise<readonly LogRecord[]>;
}

interface RevisionGroup {
  revision: Revision;
  owners: (Checklist | Session)[];
}

function groupByRevision({
  checklists,
  sessions,
}: StoredHeaders): RevisionGroup[] {
  const groups = new Map<string, RevisionGroup>();
  for (const owner of [...checklists, ...sessions]) {
    const group = groups.get(owner.revisionId) ?? {
      revision: 'status' in owner ? owner : getCurrentRevision(owner),
      owners: [],
    };
    group.owners.push(owner);
    groups.set(owner.revisionId, group);
  }
  return Array.from(groups.values());
}

async function readRevisionItem(
  storage: KeyValueStorage,
  revision: Revision,
): Promise<RevisionItem> {
  const { checklistId, revisionId } = revision;
  const entries = await readEntries(storage, revision);
  return { type: 'revision', checklistId, revisionId, entries };
}

async function readOwnerItem(
  { storage, readLogRecords }: BackupSource,
  owner: Checklist | Session,
  revision: RevisionItem,
): Promise<OwnerItem> {
  const item: OwnerItem =
    'status' in owner
      ? {
          type: 'session',
          session: owner,
          records: Array.from(await readLogRecords(owner)),
          resultLines:
            owner.status === 'finished'
              ? await readResultLines(storage, owner)
              : [],
        }
      : {
          type: 'checklist',
          checklist: owner,
          editorText: await readEditorText(storage, revision),
        };
  assertItemIsConsistent(item, revision);
  return item;
}

/**
 * Streams every intact checklist and session to `appendText`, and resolves to
 * the number of damaged ones that it left out.
 */
export async function writeBackup(
  source: BackupSource,
  appendText: (text: string) => Promise<void>,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<number> {
  const { storage, headers } = source;
  const ownerCount = headers.checklists.length + headers.sessions.length;
  let processedCount = 0;
  let skippedCount = countIds(headers.damagedIds);

  const writer = new BackupFileWriter(appendText);
  await writer.writeLine({
    format: BACKUP_FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: Date.now(),
  });
  for (const group of groupByRevision(headers)) {
    const revision = await convertDamageToNull(
      readRevisionItem(storage, group.revision),
    );
    if (revision !== null) {
      await writer.writeLine(revision);
    }
    for (const owner of group.owners) {
      const item =
        revision &&
        (await convertDamageToNull(readOwnerItem(source, owner, revision)));
      if (item === null) {
        skippedCount += 1;
      } else {
        await writer.writeLine(item);
      }
      processedCount += 1;
      await reportProgress(processedCount / ownerCount);
    }
  }
  await writer.writeEnd();
  return skippedCount;
}
