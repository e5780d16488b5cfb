import dayjs from 'dayjs';

import type { FinishedSession } from '../session';
import { sanitizeFileName } from './fileName';

export interface TextFile {
  fileName: string;
  mimeType: string;
  /** The text in pieces, which may be computed on demand. */
  textParts: Iterable<string>;
}

/** Joins the list name, the local finish time and `suffix`, such as "report.csv". */
export function createReportFileName(
  session: FinishedSession,
  suffix: string,
): string {
  const listName = sanitizeFileName(session.checklistSnapshotName);
  const finishTime = dayjs(session.finishedAt).format('YYYY-MM-DD HHmm');
  return `${listName} ${finishTime} ${suffix}`;
}
