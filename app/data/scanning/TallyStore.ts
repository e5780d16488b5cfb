import type { ChecklistEntry } from '../checklist';
import type { EntryIndex } from './EntryIndex';
import { createTally, type Tally } from './tally';

/** Holds one tally per code. A tally is created on first use, which keeps a resume fast. */
export class TallyStore {
  readonly entries: readonly ChecklistEntry[];
  private readonly entryIndex: EntryIndex;
  private readonly entryTallies: (Tally | undefined)[];
  private readonly unlistedTallies = new Map<string, Tally>();

  constructor(entries: readonly ChecklistEntry[], entryIndex: EntryIndex) {
    this.entries = entries;
    this.entryIndex = entryIndex;
    this.entryTallies = new Array<Tally | undefined>(entries.length);
  }

  getTally(code: string): Tally {
    const index = this.entryIndex.getIndex(code);
    if (index !== undefined) {
      return this.getEntryTally(index);
    }
    let tally = this.unlistedTallies.get(code);
    if (tally === undefined) {
      tally = createTally({ code, expectedQty: 0 });
      this.unlistedTallies.set(code, tally);
    }
    return tally;
  }

  getEntryTally(index: number): Tally {
    const entry = this.entries[index];
    if (entry === undefined) {
      throw new RangeError(`No entry has index ${index}.`);
    }
    return (this.entryTallies[index] ??= createTally(entry));
  }

  /** Returns the entries' tallies in list order, then the unlisted ones in scan order. */
  getAllTallies(): Tally[] {
    return this.entries
      .map((_entry, index) => this.getEntryTally(index))
      .concat(Array.from(this.unlistedTallies.values()));
  }
}
