import { z } from 'zod';

import { checklistSchema } from './checklist';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

const countSchema = z.int().min(0);

/** The number of result lines in each category. */
const categoryCountsSchema = z.object({
  missing: countSchema,
  short: countSchema,
  over: countSchema,
  not_on_list: countSchema,
  duplicate: countSchema,
  ignored: countSchema,
  matched: countSchema,
  exact: countSchema,
});

const sessionBaseSchema = checklistSchema
  .pick({
    mode: true,
    revisionId: true,
    entryCount: true,
    unitCount: true,
    rejectedLineCount: true,
  })
  .extend({
    id: z.uuid(),
    checklistId: z.uuid(),
    checklistSnapshotName: checklistSchema.shape.name,
    startedAt: z.int(),
    reference: z.string().max(MAX_NAME_LENGTH),
    checkedBy: z.string().max(MAX_NAME_LENGTH),
    note: z.string().max(MAX_NOTE_LENGTH),
    /** The session that this one recounts. It may have been deleted since. */
    recountOf: z.object({ sessionId: z.uuid(), startedAt: z.int() }).nullable(),
  });

const inProgressSessionSchema = sessionBaseSchema.extend({
  status: z.literal('in_progress'),
  finishedAt: z.null(),
  verdict: z.null(),
});

const finishedSessionSchema = sessionBaseSchema.extend({
  status: z.literal('finished'),
  finishedAt: z.int(),
  verdict: z.enum(['pass', 'fail']),
  categoryCounts: categoryCountsSchema,
  undoneScanCount: countSchema,
  /** The length of the scan log, against which a later read is checked. */
  logRecordCount: countSchema,
});

/** A session header. Timestamps are milliseconds since the Unix epoch. */
export const sessionSchema = z.discriminatedUnion('status', [
  inProgressSessionSchema,
  finishedSessionSchema,
]);

export type Session = z.infer<typeof sessionSchema>;
export type InProgressSession = z.infer<typeof inProgressSessionSchema>;
export type FinishedSession = z.infer<typeof finishedSessionSchema>;
export type Verdict = FinishedSession['verdict'];
export type CategoryCounts = z.infer<typeof categoryCountsSchema>;
export type ResultCategory = keyof CategoryCounts;

export interface ResultLine {
  code: string;
  expected: number;
  counted: number;
  diff: number;
  category: ResultCategory;
  description?: string;
  /** Set when a recount took the line over from the earlier session. */
  carried?: true;
}
