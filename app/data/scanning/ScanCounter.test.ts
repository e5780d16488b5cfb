import {
  createCounter,
  enterCodes,
  getActiveResults,
  getCounterVerdict,
  getLineSummaries,
  setQuantity,
  undoScan,
} from '../../../test/scanning/counterBuilders';

describe('serial mode', () => {
  let counter;
  beforeEach(() => {
    counter = createCounter('serial', ['K1', 'K10']);
  });

  test('passes when every entry is scanned once, also a code that is a prefix of another', () => {
    expect(getCounterVerdict(enterCodes(counter, 'K10', 'K1'))).toBe('pass');
  });

  test('classifies first, repeated and unlisted scans', () => {
    enterCodes(counter, 'K1', 'K1', 'U1');
    expect(getActiveResults(counter)).toEqual([
      'ok',
      'duplicate',
      'not_on_list',
    ]);
  });

  test('reports missing and unlisted codes', () => {
    expect(getLineSummaries(enterCodes(counter, 'U1', 'K1'))).toEqual([
      ['K1', 'matched', 1, 1],
      ['K10', 'missing', 1, 0],
      ['U1', 'not_on_list', 0, 1],
    ]);
  });

  test('gives a repeated code a matched line and a duplicate line', () => {
    expect(
      getLineSummaries(enterCodes(counter, 'K1', 'K1', 'K1')).slice(0, 2),
    ).toEqual([
      ['K1', 'matched', 1, 1],
      ['K1', 'duplicate', 1, 3],
    ]);
  });

  test('fails when a duplicate stands in for a missing entry', () => {
    expect(getCounterVerdict(enterCodes(counter, 'K1', 'K1'))).toBe('fail');
  });

  test('passes after a duplicate is undone', () => {
    undoScan(enterCodes(counter, 'K1', 'K1', 'K10'), 1);
    expect(getCounterVerdict(counter)).toBe('pass');
  });

  test('turns a duplicate into the match when the first scan is undone', () => {
    undoScan(enterCodes(counter, 'K1', 'K1'), 0);
    expect(getActiveResults(counter)).toEqual(['ok']);
  });

  test('keeps an undone scan in the log with its last result', () => {
    undoScan(enterCodes(counter, 'K1', 'K1'), 1);
    undoScan(counter, 0);
    expect(counter.getEvent(1)).toMatchObject({
      undone: true,
      result: 'duplicate',
    });
  });

  test('gives the time of the oldest scan that is not undone', () => {
    undoScan(enterCodes(counter, 'K1', 'K1', 'K1'), 0);
    expect(counter.getFirstScanTime('K1')).toBe(1000);
  });

  test('refuses a quantity above 1', () => {
    expect(() => setQuantity(enterCodes(counter, 'K1'), 0, 2)).toThrow(
      RangeError,
    );
  });
});

describe('quantity mode', () => {
  let counter;
  beforeEach(() => {
    counter = createCounter('quantity', [
      ['P', 3],
      ['Q', 1],
    ]);
  });

  test('reports every entry as short when nothing is scanned', () => {
    expect(getLineSummaries(counter)).toEqual([
      ['P', 'short', 3, 0],
      ['Q', 'short', 1, 0],
    ]);
  });

  test('does not offset a shortage with a surplus', () => {
    enterCodes(counter, 'P', 'P', 'Q', 'Q');
    expect(getLineSummaries(counter)).toEqual([
      ['P', 'short', 3, 2],
      ['Q', 'over', 1, 2],
    ]);
  });

  test('passes after a surplus is undone', () => {
    undoScan(enterCodes(counter, 'Q', 'Q', 'P', 'P', 'P'), 1);
    expect(getCounterVerdict(counter)).toBe('pass');
  });

  test('counts the quantity of a scan', () => {
    setQuantity(enterCodes(counter, 'P'), 0, 600);
    expect(counter.getTotals().scannedUnitCount).toBe(600);
  });

  test('removes the whole quantity on undo', () => {
    setQuantity(enterCodes(counter, 'P'), 0, 600);
    undoScan(counter, 0);
    expect(counter.getTotals().scannedUnitCount).toBe(0);
  });

  test('classifies later scans again after a quantity change', () => {
    setQuantity(enterCodes(counter, 'P', 'P'), 0, 3);
    expect(getActiveResults(counter)).toEqual(['ok', 'over']);
  });
});

describe('ignored code', () => {
  let counter;
  beforeEach(() => {
    counter = enterCodes(createCounter('serial', ['K1']), 'K1', 'U1');
    counter.applyRecord({ type: 'ignore', code: 'U1' });
  });

  test('does not affect the verdict', () => {
    expect(getCounterVerdict(counter)).toBe('pass');
  });

  test('is recorded as ignored when it is typed again', () => {
    expect(enterCodes(counter, 'U1').getEvent(2)).toMatchObject({
      result: 'not_on_list',
      ignored: true,
    });
  });

  test('keeps its result line when its scans are undone', () => {
    undoScan(counter, 1);
    expect(getLineSummaries(counter)[1]).toEqual(['U1', 'ignored', 0, 0]);
  });

  test('fails the check again once it is restored', () => {
    counter.applyRecord({ type: 'restore', code: 'U1' });
    expect(getCounterVerdict(counter)).toBe('fail');
  });
});

test.each([
  { type: 'undo', eventIndex: 1 },
  { type: 'undo', eventIndex: 2 },
  { type: 'quantity', eventIndex: 1, quantity: 2 },
  { type: 'quantity', eventIndex: 0, quantity: 0 },
  { type: 'quantity', eventIndex: 0, quantity: 1.5 },
  { type: 'quantity', eventIndex: 0, quantity: 1_000_000 },
  { type: 'scan', code: 'P' },
  { type: 'ignore', code: 'P' },
  { type: 'delete' },
])('throws on the inapplicable record %j and changes nothing', record => {
  const counter = enterCodes(createCounter('quantity', [['P', 3]]), 'P', 'P');
  undoScan(counter, 1);
  const getState = () => [counter.getTotals(), counter.getEvents()];
  const stateBefore = getState();
  expect(() => counter.applyRecord(record)).toThrow();
  expect(getState()).toEqual(stateBefore);
});
