import { z } from 'zod';

import { MAX_ENTRY_COUNT, MAX_NAME_LENGTH } from './limits';

export const modeSchema = z.enum(['serial', 'quantity']);
export const checklistNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);

/** A checklist header. Timestamps are milliseconds since the Unix epoch. */
export const checklistSchema = z.object({
  id: z.uuid(),
  name: checklistNameSchema,
  mode: modeSchema,
  sourceFileName: z.string().nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
  /** Identifies the immutable set of entries that the checklist has now. */
  revisionId: z.uuid(),
  entryCount: z.int().min(1).max(MAX_ENTRY_COUNT),
  /** The sum of `expectedQty` over all entries. */
  unitCount: z.int().min(1),
  rejectedLineCount: z.int().min(0),
});

export type Mode = z.infer<typeof modeSchema>;
export type Checklist = z.infer<typeof checklistSchema>;

/** One expected code. Its id is its index in the revision. */
export interface ChecklistEntry {
  code: string;
  expectedQty: number;
  lineNo: number;
  description?: string;
}

export function countUnits(entries: readonly ChecklistEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.expectedQty, 0);
}
