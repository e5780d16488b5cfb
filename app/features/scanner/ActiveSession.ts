import type { LogRecord } from '@app/data/scan';
import type { CameraFilter } from '@app/data/scanning/CameraFilter';
import { createCameraFilter } from '@app/data/scanning/createCameraFilter';
import type { ScanCounter } from '@app/data/scanning/ScanCounter';
import { ScanLog } from '@app/db/scanLog';
import { type SessionData } from '@app/db/sessionData';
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
    this.cameraFilter = createCameraFilter(counter, getCooldownMs);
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
