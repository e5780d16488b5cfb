import type { Mode } from '../checklist';
import type { QuantitySeparator } from '../settings';

export type TextEncoding =
  'utf-8' | 'windows-1252' | 'windows-1250' | 'windows-1251';

/** Zero-based column indexes. */
export interface ColumnSelection {
  code: number;
  quantity: number | null;
  description: number | null;
}

export interface ParseOptions {
  mode: Mode;
  /** Applies in quantity mode only. */
  quantitySeparator: QuantitySeparator;
  /** The "First line is a heading" switch; `undefined` detects the header row. */
  hasHeaderRow?: boolean;
  /** The operator's choice, with or without a header row; `undefined` detects the columns. */
  columns?: ColumnSelection;
}

/** The options that a list's text is written for and must be parsed with. */
export type FormatOptions = Pick<ParseOptions, 'mode' | 'quantitySeparator'>;
