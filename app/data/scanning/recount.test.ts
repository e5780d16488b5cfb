import {
  createCounter,
  enterCodes,
  getCounterVerdict,
  getLineSummaries,
  setQuantity,
  undoScan,
} from '../../../test/scanning/counterBuilders';
import { createRecountRecords } from './recount';

function getCarriedLines(counter) {
  return counter
    .getResultLines()
    .filter(line => line.carried)
    .map(line => [line.code, line.category]);
}

describe('quantity mode', () => {
  const ITEMS = [
    ['EXACT', 24],
    ['SHORT', 2],
    ['OVER', 1],
  ];
  let firstCounter;
  let recount;
  beforeEach(() => {
    firstCounter = enterCodes(
      createCounter('quantity', ITEMS),
      'EXACT',
      'SHORT',
      'OVER',
      'OVER',
      'EXACT',
    );
    setQuantity(firstCounter, 0, 24);
    undoScan(firstCounter, 4);
    recount = createCounter(
      'quantity',
      ITEMS,
      createRecountRecords(firstCounter),
    );
  });

  test('carries exact lines, and starts short and over lines at zero', () => {
    expect(getLineSummaries(recount)).toEqual([
      ['EXACT', 'exact', 24, 24],
      ['SHORT', 'short', 2, 0],
      ['OVER', 'short', 1, 0],
    ]);
  });

  test('marks only the carried lines', () => {
    expect(getCarriedLines(enterCodes(recount, 'OVER'))).toEqual([
      ['EXACT', 'exact'],
    ]);
  });

  test('unmarks a carried line that is scanned again', () => {
    expect(getCarriedLines(enterCodes(recount, 'EXACT'))).toEqual([]);
  });

  test('unmarks a carried line whose quantity is changed', () => {
    setQuantity(recount, 0, 20);
    expect(getCarriedLines(recount)).toEqual([]);
  });

  test('carries the exact lines of both earlier checks into a recount of a recount', () => {
    enterCodes(recount, 'OVER', 'SHORT');
    const secondRecount = createCounter(
      'quantity',
      ITEMS,
      createRecountRecords(recount),
    );
    expect(getCarriedLines(secondRecount)).toEqual([
      ['EXACT', 'exact'],
      ['OVER', 'exact'],
    ]);
  });
});

describe('serial mode', () => {
  const ITEMS = ['K1', 'K2'];
  let recount;
  beforeEach(() => {
    const firstCounter = enterCodes(
      createCounter('serial', ITEMS),
      'K1',
      'K1',
      'U1',
      'MODEL',
    );
    firstCounter.applyRecord({ type: 'ignore', code: 'MODEL' });
    recount = createCounter(
      'serial',
      ITEMS,
      createRecountRecords(firstCounter),
    );
  });

  test('keeps earlier problems with their original times', () => {
    expect(recount.getProblemRows('', 10)).toMatchObject([
      { code: 'U1', result: 'not_on_list', scannedAt: 2000, carried: true },
      { code: 'K1', result: 'duplicate', scannedAt: 1000, carried: true },
    ]);
  });

  test('keeps ignored codes ignored', () => {
    expect(recount.getIgnoredCodes()).toEqual(['MODEL']);
  });

  test('shows no carried scan as recent', () => {
    expect(recount.getRecentRows('', 10)).toEqual([]);
  });

  test('offers no carried scan to "Undo last scan"', () => {
    undoScan(enterCodes(recount, 'K2'), 4);
    expect(recount.getLastUndoableIndex()).toBeNull();
  });

  test('fails while carried problems stand', () => {
    expect(getCounterVerdict(enterCodes(recount, 'K2'))).toBe('fail');
  });

  test('passes once the carried problems are undone', () => {
    undoScan(recount, 1);
    undoScan(recount, 2);
    expect(getCounterVerdict(enterCodes(recount, 'K2'))).toBe('pass');
  });

  test('does not carry an undone problem into the next recount', () => {
    undoScan(recount, 2);
    const secondRecount = createCounter(
      'serial',
      ITEMS,
      createRecountRecords(recount),
    );
    expect(secondRecount.getProblemRows('', 10)).toMatchObject([
      { code: 'K1' },
    ]);
  });
});
