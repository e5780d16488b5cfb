import type { Checklist } from '@app/data/checklist';
import { formatCount } from '@app/data/formatting';
import type { Session } from '@app/data/session';

import type { Headers, StoredHeaders } from '../headers';

/** What a restore adds to the stored data. */
interface Merge extends Headers {
  existingChecklistCount: number;
  existingSessionCount: number;
  /** For the operator: whatever the backup holds that is neither added nor already there. */
  notices: string[];
}

function isSameChecklist(first: Checklist, second: Checklist): boolean {
  return first.revisionId === second.revisionId;
}

/** The headers of two sessions in progress do not show whether their logs differ. */
function isSameSession(first: Session, second: Session): boolean {
  return (
    first.finishedAt !== null &&
    first.finishedAt === second.finishedAt &&
    (second.note === '' || second.note === first.note)
  );
}

function compareHeaders<Header extends { id: string }>(
  backupHeaders: readonly Header[],
  storedHeaders: readonly Header[],
  damagedIds: readonly string[],
  isSame: (stored: Header, fromBackup: Header) => boolean,
): {
  added: Header[];
  existingCount: number;
  differentCount: number;
  damagedCount: number;
} {
  const storedById = new Map(storedHeaders.map(header => [header.id, header]));
  const damagedIdSet = new Set(damagedIds);
  const added: Header[] = [];
  const counts = { existingCount: 0, differentCount: 0, damagedCount: 0 };
  for (const header of backupHeaders) {
    const stored = storedById.get(header.id);
    if (stored !== undefined) {
      counts.existingCount += 1;
      counts.differentCount += isSame(stored, header) ? 0 : 1;
    } else if (damagedIdSet.has(header.id)) {
      counts.damagedCount += 1;
    } else {
      added.push(header);
    }
  }
  return { added, ...counts };
}

function isInProgress(session: Session): boolean {
  return session.status === 'in_progress';
}

/** Never replaces stored data, and keeps at most one session in progress. */
export function planMerge(backup: Headers, stored: StoredHeaders): Merge {
  const checklists = compareHeaders(
    backup.checklists,
    stored.checklists,
    stored.damagedIds.checklistIds,
    isSameChecklist,
  );
  const sessions = compareHeaders(
    backup.sessions,
    stored.sessions,
    stored.damagedIds.sessionIds,
    isSameSession,
  );
  const omittedSessions = sessions.added
    .filter(isInProgress)
    .slice(stored.sessions.some(isInProgress) ? 0 : 1);

  const notices = omittedSessions.map(
    session =>
      `The unfinished check of “${session.checklistSnapshotName}” will not be added, because another check is in progress. Finish that one, then restore again to add it.`,
  );
  if (checklists.differentCount > 0) {
    notices.push(
      `The backup has another version of ${formatCount(checklists.differentCount, 'list')}. This phone’s version is kept.`,
    );
  }
  if (sessions.differentCount > 0) {
    notices.push(
      `The backup may have other scans or another note for ${formatCount(sessions.differentCount, 'check')}. This phone’s version is kept.`,
    );
  }
  const damagedCount = checklists.damagedCount + sessions.damagedCount;
  if (damagedCount > 0) {
    notices.push(
      `${formatCount(damagedCount, 'item')} will not be added, because this phone holds a damaged copy. Delete the damaged data, then restore again.`,
    );
  }

  return {
    checklists: checklists.added,
    sessions: sessions.added.filter(
      session => !omittedSessions.includes(session),
    ),
    existingChecklistCount: checklists.existingCount,
    existingSessionCount: sessions.existingCount,
    notices,
  };
}
