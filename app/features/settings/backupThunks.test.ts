import { selectChecklists } from '@app/features/checklists/slice';
import { deleteChecklist } from '@app/features/checklists/thunks';
import {
  selectSessionInProgress,
  selectSessions,
} from '@app/features/history/slice';
import { finishSession } from '@app/features/scanner/sessionThunks';

import { buildCodes } from '../../../test/builders';
import { injectFault, readAppData } from '../../../test/durability/appState';
import { TestApp } from '../../../test/TestApp';
import { discardRestorePlan, pickBackup, restoreBackup } from './backupThunks';

const ignoreProgress = () => {};

let source;
let list;
let backup;
let target;

beforeEach(async () => {
  source = await TestApp.launch();
  list = await source.saveList(
    { 'Ä-1': 2, '📦': 1 },
    { editorText: '# Größe\n' },
  );
  await source.completeSession(list.id, ['Ä-1', 'Q9']);
  await source.saveList({ X: 5 }, { checklistId: list.id });
  await source.startSession(list.id);
  await source.scanCodes(['X']);
  backup = await source.createBackup();
  target = await TestApp.launch();
});

describe('restoring', () => {
  test('reproduces the data on an empty phone', async () => {
    await target.restoreBackup(backup);

    expect(await readAppData(target)).toEqual(await readAppData(source));
    expect(await readAppData(await target.relaunch())).toEqual(
      await readAppData(source),
    );
  });

  test('starts with a plan that changes nothing', async () => {
    const before = target.storage.getSnapshot();

    expect(await target.pickBackup(backup)).toMatchObject({
      fileName: 'backup.jsonl',
      newChecklistCount: 1,
      newSessionCount: 2,
      existingChecklistCount: 0,
      existingSessionCount: 0,
      notices: [],
    });
    expect(target.storage.getSnapshot()).toEqual(before);
  });

  test('adds nothing twice', async () => {
    await target.restoreBackup(backup);
    const before = target.storage.getSnapshot();

    expect(await target.restoreBackup(backup)).toMatchObject({
      newSessionCount: 0,
      existingSessionCount: 2,
    });
    expect(target.storage.getSnapshot()).toEqual(before);
  });

  test('acts once on a double tap', async () => {
    const thunk = restoreBackup(
      await target.pickBackup(backup),
      ignoreProgress,
    );
    await Promise.all([target.dispatch(thunk), target.dispatch(thunk)]);

    expect(await readAppData(target)).toEqual(await readAppData(source));
  });

  test('keeps an edited list, with a notice', async () => {
    const edited = await source.saveList({ Z: 1 }, { checklistId: list.id });
    const { notices } = await source.restoreBackup(backup);

    expect(selectChecklists(source.state)).toEqual([edited]);
    expect(notices).toContainEqual(
      expect.stringContaining('another version of 1 list'),
    );
  });

  test('keeps the session in progress, with a notice about the other one', async () => {
    const session = await target.startCheck();
    const plan = await target.restoreBackup(backup);

    expect(plan).toMatchObject({
      newSessionCount: 1,
      notices: [expect.stringContaining('unfinished check')],
    });
    expect(
      selectSessions(target.state).filter(({ verdict }) => verdict === null),
    ).toEqual([session]);
  });

  test('again adds the omitted session once none is in progress', async () => {
    await target.startCheck();
    await target.restoreBackup(backup);
    await target.dispatch(finishSession());
    await target.restoreBackup(backup);

    expect(selectSessionInProgress(target.state)).toEqual(
      selectSessionInProgress(source.state),
    );
  });

  test('refuses a plan that would now omit a session unannounced', async () => {
    const plan = await target.pickBackup(backup);
    await target.startCheck();

    await expect(
      target.dispatch(restoreBackup(plan, ignoreProgress)),
    ).rejects.toThrow('Choose the backup again');
  });

  test('does not overwrite a damaged header, with a notice', async () => {
    const key = `checklist:${list.id}`;
    const app = await TestApp.launch({ [key]: '{' });
    const { notices } = await app.restoreBackup(backup);

    expect(notices).toEqual([expect.stringContaining('damaged copy')]);
    expect(app.storage.getSnapshot()[key]).toBe('{');
  });

  test('brings back a discarded session whose tombstone was still stored', async () => {
    const expected = await readAppData(source);
    source.storage.selectFault = ({ type }) =>
      type === 'remove' ? 'fail' : null;
    await source.startSession(list.id);
    source.storage.selectFault = ({ keys }) =>
      keys.length === 0 ? 'fail' : null;
    await source.dispatch(deleteChecklist(list.id));
    source.storage.selectFault = () => null;
    await source.restoreBackup(backup);

    expect(await readAppData(await source.relaunch())).toEqual(expected);
  });

  test('can be tried again with the same plan after a failure', async () => {
    const thunk = restoreBackup(
      await target.pickBackup(backup),
      ignoreProgress,
    );
    injectFault(target, 3, 'fail');
    await expect(target.dispatch(thunk)).rejects.toMatchObject({
      title: 'Could not save',
    });
    await target.dispatch(thunk);

    expect(await readAppData(target)).toEqual(await readAppData(source));
  });

  test('reads a large file in blocks', async () => {
    await source.saveList(buildCodes(20_000).map(code => `€${code}`));
    const file = target.services.files.queuePick(
      'large.json',
      await source.createBackup(),
    );
    const readBytes = jest.spyOn(file, 'readBytes');
    const plan = await target.dispatch(pickBackup(ignoreProgress));
    await target.dispatch(restoreBackup(plan, ignoreProgress));

    expect(
      Math.max(...readBytes.mock.calls.map(([, length]) => length)),
    ).toBeLessThan(file.sizeBytes / 3);
    expect(await readAppData(target)).toEqual(await readAppData(source));
  });

  test('accepts the backup of an empty phone', async () => {
    expect(
      await source.restoreBackup(await target.createBackup()),
    ).toMatchObject({ newChecklistCount: 0 });
  });
});

test.each([
  ['refused', app => app.pickBackup('A1').catch(() => {})],
  [
    'discarded',
    async app => app.dispatch(discardRestorePlan(await app.pickBackup(backup))),
  ],
  ['restored', app => app.restoreBackup(backup)],
])('a %s file is released', async (_name, useFile) => {
  await useFile(target);

  expect(target.services.files.releasedFileNames).toEqual(['backup.jsonl']);
});

test('a failed read fails the backup instead of leaving data out', async () => {
  injectFault(source, 1, 'fail');

  await expect(source.createBackup()).rejects.toThrow();
  expect(source.services.files.sharedFiles).toHaveLength(1);
});
