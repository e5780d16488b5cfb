import { undoLastScan } from '@app/features/scanner/scanThunks';

import { buildCodes } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { searchScannedCode } from './searchThunks';
import { deleteSession } from './thunks';

let app;
let list;
beforeEach(async () => {
  app = await TestApp.launch();
  list = await app.saveList({ 'Ab-1': 9, '036000291452': 1 });
});
afterEach(() => jest.restoreAllMocks());

async function searchCode(query, onMatch = () => {}) {
  const controller = new AbortController();
  const matches = [];
  const summary = await app.dispatch(
    searchScannedCode({
      query,
      signal: controller.signal,
      onProgress: () => {},
      onMatch: match => {
        matches.push(match);
        onMatch(controller);
      },
    }),
  );
  return { ...summary, matches };
}

test('finds a substring in any letter case, newest session first', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1);
  const firstId = await app.completeSession(list.id, ['Ab-1', 'Q9', 'Ab-1']);
  now.mockReturnValue(2);
  const secondId = await app.completeSession(list.id, ['Ab-1']);

  expect((await searchCode('aB')).matches).toEqual([
    {
      sessionId: secondId,
      code: 'Ab-1',
      scannedAt: 2,
      scanCount: 1,
      undone: false,
    },
    {
      sessionId: firstId,
      code: 'Ab-1',
      scannedAt: 1,
      scanCount: 2,
      undone: false,
    },
  ]);
});

test('finds a scan by its raw code', async () => {
  await app.completeSession(list.id, ['0036000291452']);

  expect((await searchCode('0036')).matches).toMatchObject([
    { code: '036000291452' },
  ]);
});

test('marks a code as undone only when all its scans are', async () => {
  await app.startSession(list.id);
  await app.scanCodes(['Q1', 'Q1', 'Q2']);
  app.dispatch(undoLastScan());
  app.dispatch(undoLastScan());

  expect((await searchCode('Q')).matches).toMatchObject([
    { code: 'Q1', scanCount: 1, undone: false },
    { code: 'Q2', scanCount: 1, undone: true },
  ]);
});

test('searches more sessions than one group of reads holds', async () => {
  for (let index = 0; index < 45; index += 1) {
    await app.completeSession(list.id, [`Q${index}`]);
  }

  expect((await searchCode('Q')).matches).toHaveLength(45);
});

test('stops at 200 matches', async () => {
  await app.completeSession(list.id, buildCodes(201));
  const { matches, isTruncated } = await searchCode('SN');

  expect([matches.length, isTruncated]).toEqual([200, true]);
});

test('stops when it is aborted', async () => {
  await app.completeSession(list.id, ['Q1']);
  await app.completeSession(list.id, ['Q1']);

  expect(
    (await searchCode('Q1', controller => controller.abort())).matches,
  ).toHaveLength(1);
});

test('counts a damaged log and searches the others', async () => {
  const damagedId = await app.completeSession(list.id, ['Q1']);
  await app.completeSession(list.id, ['Q1']);
  await app.storage.removeItem(`session:${damagedId}:log:0`);

  expect(await searchCode('Q1')).toMatchObject({
    damagedSessionCount: 1,
    matches: [{ code: 'Q1' }],
  });
});

test('does not count a session that is deleted meanwhile as damaged', async () => {
  const ids = [
    await app.completeSession(list.id, ['Q1']),
    await app.completeSession(list.id, ['Q1']),
  ];
  const { damagedSessionCount } = await searchCode('Q1', () =>
    ids.forEach(id => app.dispatch(deleteSession(id))),
  );

  expect(damagedSessionCount).toBe(0);
});
