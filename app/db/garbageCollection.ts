import type { KeyValueStorage } from '@app/modules/storage';

import { removeInBatches } from './batches';
import { countIds, getRevisionIds, type StoredHeaders } from './headers';
import { parseKey } from './keys';
import { listKeys } from './transactions';

function createGarbagePredicate(
  headers: StoredHeaders,
): (key: string) => boolean {
  const { checklists, sessions, damagedIds } = headers;
  const revisionIds = getRevisionIds(headers);
  const sessionIds = new Set([
    ...sessions.map(session => session.id),
    ...damagedIds.sessionIds,
  ]);
  const inProgressIds = new Set(
    sessions
      .filter(session => session.status === 'in_progress')
      .map(session => session.id),
  );
  // A damaged header may refer to any revision of a checklist that still exists.
  const protectedChecklistIds = new Set(
    countIds(damagedIds) === 0
      ? []
      : [...checklists.map(({ id }) => id), ...damagedIds.checklistIds],
  );

  return key => {
    const parsed = parseKey(key);
    switch (parsed.type) {
      case 'revision_data':
        return (
          !revisionIds.has(parsed.revisionId) &&
          !protectedChecklistIds.has(parsed.checklistId)
        );
      case 'log_chunk':
        return !sessionIds.has(parsed.sessionId);
      case 'result_chunk':
        return (
          !sessionIds.has(parsed.sessionId) ||
          inProgressIds.has(parsed.sessionId)
        );
      default:
        return false;
    }
  };
}

/**
 * Removes the keys that tombstones list, and the chunks that none of `headers`
 * refers to. It can be interrupted at any point, but no write may run meanwhile.
 */
export async function collectGarbage(
  storage: KeyValueStorage,
  headers: StoredHeaders,
): Promise<void> {
  const { liveKeys, removedKeys, tombstoneKeys } = await listKeys(storage);
  await removeInBatches(storage, [
    ...removedKeys,
    ...liveKeys.filter(createGarbagePredicate(headers)),
    // Last, because the keys that they list would otherwise count as present again.
    ...tombstoneKeys,
  ]);
}
