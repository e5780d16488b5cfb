import type { ChecklistEntry } from '../checklist';
import type { ColumnSelection } from './parseOptions';

export interface ReportedLine {
  lineNo: number;
  text: string;
  /** Operator text, without a "Line N:" prefix. */
  reason: string;
}

export interface AvailableColumn {
  heading: string | null;
  sample: string;
}

export interface ParsedChecklist {
  /** Why the list cannot be saved as it stands. */
  error: string | null;
  /** Whether `error` holds under every preview option. */
  isRefused: boolean;
  entries: ChecklistEntry[];
  unitCount: number;
  rejectedLines: ReportedLine[];
  skippedLines: ReportedLine[];
  warnings: string[];
  hasHeaderRow: boolean;
  /** Empty when the text has a single column. */
  availableColumns: AvailableColumn[];
  /** The columns in use; `null` when each whole line is the code. */
  columns: ColumnSelection | null;
  hasEncodingErrors: boolean;
}
