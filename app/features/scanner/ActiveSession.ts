import type { LogRecord } from '@app/data/scan';
import { CameraFilter } from '@app/data/scanning/CameraFilter';
import type { ScanCounter } from '@app/data/scanning/ScanCounter';
import { ScanLog, type SessionData } from '@app/db/scanLog';
import type { KeyValueStorage } from '@app/modules/storage';

/** The in-memory state of the session in progress. */
export class ActiveSession {
  readonly id: string;
  readonly counter: ScanCounter;
  readonly log: ScanLog;
  readonly cameraFilter: CameraFilter;
  /** Set while Finish is writing the result, which no record may then change. */
  isFinishing = false;
  private scanCount: number;

  constructor(
    id: string,
    { counter, records }: SessionData,
    storage: KeyValueStorage,
    getCooldownMs: () => number,
  ) {
    this.id = id;
    this.counter = counter;
    this.log = new ScanLog(storage, id, records);
    this.cameraFilter = new CameraFilter({
      getCooldownMs,
      findEntryCode: barcode => counter.matcher.findEntryCode(barcode),
      isIgnored: barcode => counter.isIgnored(barcode.code),
    });
    this.scanCount = records.filter(record => record.type === 'scan').length;
  }

  /** Includes undone scans. */
  getScanCount(): number {
    return this.scanCount;
  }

  /** Throws, and changes nothing, when `record` cannot apply. */
  appendRecord(record: LogRecord): void {
    this.counter.applyRecord(record);
    this.log.appendRecord(record);
    if (record.type === 'scan') {
      this.scanCount += 1;
    }
  }
}
