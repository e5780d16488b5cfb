export type ScanSource = 'camera' | 'manual' | 'keyboard';
export type ScanResult = 'ok' | 'duplicate' | 'not_on_list' | 'over';

/** Coordinates relative to the scan frame: 0 to 1 is inside it. */
export interface RelativePoint {
  x: number;
  y: number;
}

export interface Barcode {
  code: string;
  /** VisionCamera's Android format name on both platforms, such as `ean-13`. */
  symbology: string;
  /** `null` when the camera reports no usable geometry. */
  center: RelativePoint | null;
}

export interface CameraFrame {
  /** A monotonic time from `performance.now()`. */
  timestampMs: number;
  barcodes: Barcode[];
}

export interface ScanRecord {
  type: 'scan';
  /** The matched entry's code, or the cleaned value when no entry matches. */
  code: string;
  /** The scanned value, when it differs from `code`. */
  rawCode?: string;
  symbology: string | null;
  source: ScanSource;
  quantity: number;
  /** Milliseconds since the Unix epoch. */
  scannedAt: number;
  /** Set when a recount took the scan over from the earlier session. */
  carried?: true;
}

/** One item of a session's append-only scan log. */
export type LogRecord =
  | ScanRecord
  | { type: 'undo'; eventIndex: number }
  | { type: 'quantity'; eventIndex: number; quantity: number }
  | { type: 'ignore'; code: string }
  | { type: 'restore'; code: string };

/** A scan with all later log records applied. Its id is its index among the session's scans. */
export interface ScanEvent extends Omit<ScanRecord, 'type'> {
  index: number;
  result: ScanResult;
  undone: boolean;
  /** Whether the operator excluded this unlisted code from the verdict. */
  ignored: boolean;
}

export interface ScanTotals {
  entryCount: number;
  expectedUnitCount: number;
  /** Units counted for listed codes, surplus included. */
  scannedUnitCount: number;
  /** Listed codes with at least one counted unit. */
  distinctCodeCount: number;
  /** Expected units that have not been counted yet. */
  remainingUnitCount: number;
  /** Entries counted below their expected quantity. */
  remainingEntryCount: number;
  /** Duplicate, over and not-on-list events that are neither undone nor ignored. */
  problemCount: number;
  ignoredCodeCount: number;
}
