import type { z } from 'zod';

import { type Checklist, checklistSchema } from '@app/data/checklist';
import { type Session, sessionSchema } from '@app/data/session';
import type { KeyValueStorage } from '@app/modules/storage';

import { type KeyValuePair, readInBatches } from './batches';
import { serializeRowCount } from './chunks';
import { parseJson } from './json';
import {
  getChecklistKey,
  getCountKey,
  getLogPrefix,
  getMarkerKey,
  getSessionKey,
  parseKey,
} from './keys';
import { listKeys } from './transactions';

export interface HeaderIds {
  checklistIds: string[];
  sessionIds: string[];
}

export interface Headers {
  checklists: Checklist[];
  sessions: Session[];
}

export interface StoredHeaders extends Headers {
  damagedIds: HeaderIds;
}

/**
 * A checklist's header and marker are created and removed together. A marker
 * without a header therefore means damage, not an interrupted import.
 */
export function serializeChecklist(checklist: Checklist): KeyValuePair[] {
  return [
    [getChecklistKey(checklist.id), JSON.stringify(checklist)],
    [getMarkerKey(checklist.id), 'true'],
  ];
}

/** Throws for an invalid header, which a later launch would report as damaged. */
export function serializeSession(session: Session): KeyValuePair {
  return [
    getSessionKey(session.id),
    JSON.stringify(sessionSchema.parse(session)),
  ];
}

/**
 * The log count is also the session's marker: one without a header means damage,
 * and protects the log from collection.
 */
export function serializeNewSession(
  session: Session,
  logRecordCount: number,
): KeyValuePair[] {
  return [
    serializeSession(session),
    serializeRowCount(getLogPrefix(session.id), logRecordCount),
  ];
}

/** Returns the keys whose removal deletes the given checklists and sessions. */
export function getRootKeys({ checklistIds, sessionIds }: HeaderIds): string[] {
  return [
    ...checklistIds.map(getChecklistKey),
    ...checklistIds.map(getMarkerKey),
    ...sessionIds.map(getSessionKey),
    ...sessionIds.map(id => getCountKey(getLogPrefix(id))),
  ];
}

async function readHeadersOfType<Header extends { id: string }>(
  storage: KeyValueStorage,
  idsByKey: Map<string, string>,
  schema: z.ZodType<Header>,
): Promise<{ headers: Header[]; damagedIds: string[] }> {
  const headers: Header[] = [];
  const damagedIds = new Set(idsByKey.values());
  await readInBatches(storage, Array.from(idsByKey.keys()), (key, value) => {
    const { data } = schema.safeParse(parseJson(value));
    if (data !== undefined && data.id === idsByKey.get(key)) {
      headers.push(data);
      damagedIds.delete(data.id);
    }
  });
  return { headers, damagedIds: Array.from(damagedIds) };
}

export async function readHeaders(
  storage: KeyValueStorage,
): Promise<StoredHeaders> {
  const checklistIds = new Map<string, string>();
  const sessionIds = new Map<string, string>();
  for (const key of (await listKeys(storage)).liveKeys) {
    const parsed = parseKey(key);
    if (
      parsed.type === 'checklist_header' ||
      parsed.type === 'checklist_marker'
    ) {
      checklistIds.set(getChecklistKey(parsed.checklistId), parsed.checklistId);
    } else if (
      parsed.type === 'session_header' ||
      parsed.type === 'log_count'
    ) {
      sessionIds.set(getSessionKey(parsed.sessionId), parsed.sessionId);
    }
  }
  const checklists = await readHeadersOfType(
    storage,
    checklistIds,
    checklistSchema,
  );
  const sessions = await readHeadersOfType(storage, sessionIds, sessionSchema);
  return {
    checklists: checklists.headers,
    sessions: sessions.headers,
    damagedIds: {
      checklistIds: checklists.damagedIds,
      sessionIds: sessions.damagedIds,
    },
  };
}

export function countIds({ checklistIds, sessionIds }: HeaderIds): number {
  return checklistIds.length + sessionIds.length;
}

export function getRevisionIds({ checklists, sessions }: Headers): Set<string> {
  return new Set([...checklists, ...sessions].map(header => header.revisionId));
}
