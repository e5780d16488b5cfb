import type { Mode } from '../checklist';
import type { ResultCategory, ResultLine } from '../session';
import { isListed, type TalliedScan, type Tally } from './tally';

function isCarriedUnchanged({ record, quantity }: TalliedScan): boolean {
  return record.carried === true && record.quantity === quantity;
}

/** `scans` are the first scans of `tally`, which the line counts. */
function createLine(
  { code, description, expectedQty }: Tally,
  category: ResultCategory,
  scans: readonly TalliedScan[],
): ResultLine {
  const counted = scans[scans.length - 1]?.countAfterScan ?? 0;
  const line: ResultLine = {
    code,
    expected: expectedQty,
    counted,
    diff: counted - expectedQty,
    category,
  };
  if (description !== undefined) {
    line.description = description;
  }
  if (counted > 0 && scans.every(isCarriedUnchanged)) {
    line.carried = true;
  }
  return line;
}

/** Returns `null` for an unlisted code whose scans are all undone. */
function categorizeTally(mode: Mode, tally: Tally): ResultCategory | null {
  const { count, expectedQty } = tally;
  if (tally.isIgnored) {
    return 'ignored';
  }
  if (!isListed(tally)) {
    return count > 0 ? 'not_on_list' : null;
  }
  if (count < expectedQty) {
    return mode === 'serial' ? 'missing' : 'short';
  }
  if (count > expectedQty) {
    return mode === 'serial' ? 'duplicate' : 'over';
  }
  return mode === 'serial' ? 'matched' : 'exact';
}

export function createResultLines(
  mode: Mode,
  tallies: readonly Tally[],
): ResultLine[] {
  const lines: ResultLine[] = [];
  for (const tally of tallies) {
    const category = categorizeTally(mode, tally);
    if (category === 'duplicate') {
      lines.push(createLine(tally, 'matched', tally.scans.slice(0, 1)));
    }
    if (category !== null) {
      lines.push(createLine(tally, category, tally.scans));
    }
  }
  return lines;
}
