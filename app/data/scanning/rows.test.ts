import {
  createCounter,
  enterCodes,
  setQuantity,
  undoScan,
} from '../../../test/scanning/counterBuilders';

const getCodes = rows => rows.map(row => row.code);

let counter;
beforeEach(() => {
  counter = createCounter('quantity', [
    ['TAPE', 12, 'Packing tape'],
    ['BOX', 1, 'Small carton'],
    ['WRAP', 2],
  ]);
});

test('lists recent scans newest first, up to the limit', () => {
  enterCodes(counter, 'TAPE', 'BOX', 'U1');
  expect(getCodes(counter.getRecentRows('', 2))).toEqual(['U1', 'BOX']);
});

test("gives a scan row its entry's description and the running count", () => {
  setQuantity(enterCodes(counter, 'TAPE', 'TAPE', 'TAPE'), 0, 6);
  expect(counter.getScanRow(1)).toMatchObject({
    description: 'Packing tape',
    expectedQty: 12,
    countAfterScan: 7,
  });
});

test.each([' bo ', 'CARTON'])(
  'finds a remaining entry by the query %j',
  query => {
    expect(getCodes(counter.getRemainingRows(query, 10))).toEqual(['BOX']);
  },
);

test('returns an undone entry to its position in the list', () => {
  enterCodes(counter, 'BOX').getRemainingRows('', 10);
  undoScan(counter, 0);
  expect(getCodes(counter.getRemainingRows('', 10))).toEqual([
    'TAPE',
    'BOX',
    'WRAP',
  ]);
});

test('keeps the identity of a scan row across other scans and undos', () => {
  const [row] = enterCodes(counter, 'TAPE').getRecentRows('', 10);
  undoScan(enterCodes(counter, 'TAPE', 'BOX'), 1);
  expect(counter.getRecentRows('', 10)[1]).toBe(row);
});

test('keeps the identity of a remaining row across scans of other codes', () => {
  const [row] = counter.getRemainingRows('', 10);
  expect(enterCodes(counter, 'WRAP').getRemainingRows('', 10)[0]).toBe(row);
});

test('leaves returned rows unchanged by later records', () => {
  const rows = enterCodes(counter, 'TAPE').getRecentRows('', 10);
  const rowsJson = JSON.stringify(rows);
  enterCodes(counter, 'TAPE').getRecentRows('', 10);
  setQuantity(counter, 0, 5);
  counter.getRecentRows('', 10);
  expect(JSON.stringify(rows)).toBe(rowsJson);
});
