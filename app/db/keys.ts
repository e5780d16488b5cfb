/** The version of both the stored data and the backup file. */
export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'format-version';
/** redux-persist's default prefix, followed by the key in its configuration. */
export const SETTINGS_KEY = 'persist:settings';
export const TOMBSTONE_PREFIX = 'tombstones:';

export interface RevisionReference {
  checklistId: string;
  revisionId: string;
}

type ParsedKey =
  | { type: 'checklist_header' | 'checklist_marker'; checklistId: string }
  | ({ type: 'revision_data' } & RevisionReference)
  | {
      type: 'session_header' | 'log_count' | 'log_chunk' | 'result_chunk';
      sessionId: string;
    }
  | { type: 'other' };

export function getChecklistKey(checklistId: string): string {
  return `checklist:${checklistId}`;
}

export function getMarkerKey(checklistId: string): string {
  return `${getChecklistKey(checklistId)}:marker`;
}

export function getRevisionPrefix(
  { checklistId, revisionId }: RevisionReference,
  collection: 'entries' | 'text',
): string {
  return `${getChecklistKey(checklistId)}:${revisionId}:${collection}`;
}

export function getSessionKey(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getLogPrefix(sessionId: string): string {
  return `${getSessionKey(sessionId)}:log`;
}

export function getResultsPrefix(sessionId: string): string {
  return `${getSessionKey(sessionId)}:results`;
}

export function getChunkKey(prefix: string, chunkIndex: number): string {
  return `${prefix}:${chunkIndex}`;
}

export function getCountKey(prefix: string): string {
  return `${prefix}:count`;
}

export function parseKey(key: string): ParsedKey {
  const [owner, id, child, suffix] = key.split(':');
  if (owner === 'checklist' && id !== undefined) {
    if (child === 'marker') {
      return { type: 'checklist_marker', checklistId: id };
    }
    return child === undefined
      ? { type: 'checklist_header', checklistId: id }
      : { type: 'revision_data', checklistId: id, revisionId: child };
  }
  if (owner !== 'session' || id === undefined) {
    return { type: 'other' };
  }
  if (child === 'log') {
    const type = suffix === 'count' ? 'log_count' : 'log_chunk';
    return { type, sessionId: id };
  }
  const type = child === undefined ? 'session_header' : 'result_chunk';
  return { type, sessionId: id };
}
