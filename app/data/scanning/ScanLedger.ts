import type { Mode } from '../checklist';
import { MAX_QUANTITY } from '../limits';
import type { LogRecord, ScanRecord, ScanTotals } from '../scan';
import { isListed, isProblem, type TalliedScan, type Tally } from './tally';
import type { TallyStore } from './TallyStore';
import { addUnitsToTotals, createInitialTotals } from './totals';

/** Applies log records to the tallies, and keeps the totals in step with them. */
export class ScanLedger {
  /** Every scan, undone ones included, oldest first. */
  readonly scans: TalliedScan[] = [];
  readonly ignoredCodes = new Set<string>();
  readonly totals: ScanTotals;
  private readonly mode: Mode;
  private readonly maxQuantity: number;
  private readonly tallyStore: TallyStore;

  constructor(mode: Mode, tallyStore: TallyStore) {
    this.mode = mode;
    this.maxQuantity = mode === 'serial' ? 1 : MAX_QUANTITY;
    this.tallyStore = tallyStore;
    this.totals = createInitialTotals(tallyStore.entries);
  }

  applyRecord(record: LogRecord): void {
    switch (record.type) {
      case 'scan':
        return this.addScan(record);
      case 'undo':
        return this.undoScan(record.eventIndex);
      case 'quantity':
        return this.setQuantity(record.eventIndex, record.quantity);
      case 'ignore':
        return this.setIgnored(record.code, true);
      case 'restore':
        return this.setIgnored(record.code, false);
      default:
        throw new TypeError(`Unknown log record: ${JSON.stringify(record)}`);
    }
  }

  getScan(eventIndex: number): TalliedScan {
    const scan = this.scans[eventIndex];
    if (scan === undefined) {
      throw new RangeError(`No scan has eventIndex ${eventIndex}.`);
    }
    return scan;
  }

  private addScan(record: ScanRecord): void {
    const { code, quantity } = record;
    this.assertQuantity(quantity);
    const tally = this.tallyStore.getTally(code);
    this.setCount(tally, tally.count + quantity);
    const scan: TalliedScan = {
      index: this.scans.length,
      record,
      tally,
      quantity,
      countAfterScan: tally.count,
      isUndone: false,
    };
    this.scans.push(scan);
    tally.scans.push(scan);
    if (isProblem(scan)) {
      this.totals.problemCount += 1;
    }
  }

  private undoScan(eventIndex: number): void {
    const scan = this.getActiveScan(eventIndex);
    const { tally } = scan;
    const position = tally.scans.lastIndexOf(scan);
    this.correctScans(tally, position, () => {
      scan.isUndone = true;
      tally.scans.splice(position, 1);
    });
  }

  private setQuantity(eventIndex: number, quantity: number): void {
    const scan = this.getActiveScan(eventIndex);
    this.assertQuantity(quantity);
    this.correctScans(scan.tally, scan.tally.scans.lastIndexOf(scan), () => {
      scan.quantity = quantity;
    });
  }

  private setIgnored(code: string, isIgnored: boolean): void {
    const tally = this.tallyStore.getTally(code);
    if (isListed(tally)) {
      throw new Error(`Code "${code}" is listed and cannot be ignored.`);
    }
    this.correctScans(tally, 0, () => {
      tally.isIgnored = isIgnored;
    });
    if (isIgnored) {
      this.ignoredCodes.add(code);
    } else {
      this.ignoredCodes.delete(code);
    }
    this.totals.ignoredCodeCount = this.ignoredCodes.size;
  }

  /** Runs `applyCorrection`, then counts `tally.scans` again from `position` on. */
  private correctScans(
    tally: Tally,
    position: number,
    applyCorrection: () => void,
  ): void {
    const countProblems = (): number =>
      tally.scans.slice(position).filter(isProblem).length;

    this.totals.problemCount -= countProblems();
    applyCorrection();
    let count = tally.scans[position - 1]?.countAfterScan ?? 0;
    for (const scan of tally.scans.slice(position)) {
      count += scan.quantity;
      scan.countAfterScan = count;
    }
    this.setCount(tally, count);
    this.totals.problemCount += countProblems();
  }

  private setCount(tally: Tally, count: number): void {
    addUnitsToTotals(this.totals, this.mode, tally, -1);
    tally.count = count;
    addUnitsToTotals(this.totals, this.mode, tally, 1);
  }

  private getActiveScan(eventIndex: number): TalliedScan {
    const scan = this.getScan(eventIndex);
    if (scan.isUndone) {
      throw new Error(`The scan with eventIndex ${eventIndex} is undone.`);
    }
    return scan;
  }

  private assertQuantity(quantity: number): void {
    if (
      !Number.isInteger(quantity) ||
      quantity < 1 ||
      quantity > this.maxQuantity
    ) {
      throw new RangeError(
        `quantity must be an integer from 1 to ${this.maxQuantity}, but is ${quantity}.`,
      );
    }
  }
}
