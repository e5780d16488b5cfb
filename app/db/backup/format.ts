import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { checklistSchema } from '@app/data/checklist';
import { sessionSchema } from '@app/data/session';

import {
  isArrayOf,
  isChecklistEntry,
  isLogRecord,
  isResultLine,
  type RowGuard,
} from '../rowGuards';

export const BACKUP_FORMAT_NAME = 'tallydock-backup';
export const MAX_BACKUP_SIZE_BYTES = 1024 ** 3;
export const MAX_BACKUP_SIZE_TEXT = '1 GB';

function createRowsSchema<Row>(isRow: RowGuard<Row>): z.ZodType<Row[]> {
  return z.custom<Row[]>(value => isArrayOf(value, isRow));
}

/** The first line. Every format version starts with `format` and `formatVersion`. */
export const preambleSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.int().min(1),
  createdAt: z.int(),
});

/** A checklist or session follows the revision that it refers to, before the next revision. */
const itemSchemas = [
  z.object({
    type: z.literal('revision'),
    checklistId: z.uuid(),
    revisionId: z.uuid(),
    entries: createRowsSchema(isChecklistEntry),
  }),
  z.object({
    type: z.literal('checklist'),
    checklist: checklistSchema,
    editorText: z.string().nullable(),
  }),
  z.object({
    type: z.literal('session'),
    session: sessionSchema,
    records: createRowsSchema(isLogRecord),
    resultLines: createRowsSchema(isResultLine),
  }),
] as const;

/** Any line after the first. */
export const lineSchema = z.discriminatedUnion('type', [
  ...itemSchemas,
  z.object({ type: z.literal('end'), checksum: z.int() }),
]);

export type Preamble = z.infer<typeof preambleSchema>;
export type BackupLine = z.infer<typeof lineSchema>;
export type BackupItem = Exclude<BackupLine, { type: 'end' }>;
export type RevisionItem = Extract<BackupLine, { type: 'revision' }>;

/** Extends `checksum`, which starts at 0, by one line with its line feed. */
export function updateChecksum(checksum: number, line: Uint8Array): number {
  return crc32(utf8fromString(`${checksum}:${crc32(line)}`));
}
