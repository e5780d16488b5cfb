import { deleteChecklist } from '@app/features/checklists/thunks';
import { selectSessionInProgress } from '@app/features/history/slice';
import { deleteSession } from '@app/features/history/thunks';
import { finishSession } from '@app/features/scanner/sessionThunks';
import { selectSettings, updateSettings } from '@app/features/settings/slice';

import { TestApp } from '../TestApp';

let app;
let oldList;
let session;

beforeEach(async () => {
  app = await TestApp.launch();
  oldList = await app.saveList();
  await app.completeSession(oldList.id, ['A1']);
  session = await app.startCheck({ X: 100_000 });
  await app.waitForWrites();
  app.storage.isFull = true;
});

async function readSavedUnitCount() {
  return (await app.relaunch()).state.scanner.totals.scannedUnitCount;
}

test('scanning goes on, flagged as unsaved', async () => {
  await app.scanCodes(['X', 'X']);

  expect(app.state.scanner.totals.scannedUnitCount).toBe(2);
  expect(app.state.storage.hasUnsavedChanges).toBe(true);
  expect(app.state.storage.failedWriteCount).toBeGreaterThan(0);
});

test('the next scan saves all unsaved chunks in one write', async () => {
  await app.scanCodes(Array(120).fill('X'));
  app.storage.isFull = false;
  const writeCount = app.storage.getWriteCalls().length;
  await app.scanCodes(['X']);

  expect(app.storage.getWriteCalls()).toHaveLength(writeCount + 1);
  expect(app.state.storage.hasUnsavedChanges).toBe(false);
  expect(await readSavedUnitCount()).toBe(121);
});

test('a backlog of more chunks than one batch holds is saved', async () => {
  await app.scanCodes(['X']);
  app.storage.isFull = false;
  await app.scanCodes(Array(50_000).fill('X'));

  expect(await readSavedUnitCount()).toBe(50_001);
});

test('Finish rejects, and the session stays in progress', async () => {
  await app.scanCodes(['X']);
  await expect(app.dispatch(finishSession())).rejects.toMatchObject({
    title: 'Could not save',
  });
  app.storage.isFull = false;
  await app.scanCodes(['X']);

  expect(selectSessionInProgress((await app.relaunch()).state)).toEqual(
    session,
  );
  expect(await readSavedUnitCount()).toBe(2);
});

test('Finish saves the unsaved scans once there is space', async () => {
  await app.scanCodes(['X']);
  app.storage.isFull = false;
  await app.dispatch(finishSession());

  expect(app.state.storage.hasUnsavedChanges).toBe(false);
  expect(app.storage.getSnapshot()[`session:${session.id}:log:0`]).toContain(
    '"X"',
  );
});

test('a failed start keeps the session in progress with its unsaved scans', async () => {
  await app.scanCodes(['X']);
  await expect(app.startSession(oldList.id)).rejects.toThrow();
  app.storage.isFull = false;
  await app.waitForWrites();

  expect(await readSavedUnitCount()).toBe(1);
});

test('a list and its sessions can be deleted', async () => {
  await app.dispatch(deleteChecklist(oldList.id));

  expect(JSON.stringify(app.storage.getSnapshot())).not.toContain(oldList.id);
});

test('the unsaved scans of a deleted session are never written', async () => {
  await app.scanCodes(['X']);
  await app.dispatch(deleteSession(session.id));
  expect(app.state.storage.hasUnsavedChanges).toBe(false);
  app.storage.isFull = false;
  await app.waitForWrites();

  expect(app.getStoredKeys().join()).not.toContain(session.id);
});

test('a changed setting is flagged, and saved by a retry', async () => {
  app.dispatch(updateSettings({ soundOn: false }));
  await app.waitForWrites();
  expect(app.state.storage.hasUnsavedChanges).toBe(true);
  app.storage.isFull = false;
  await app.waitForWrites();

  expect(selectSettings((await app.relaunch()).state).soundOn).toBe(false);
});

test('a backup includes the unsaved scans', async () => {
  await app.scanCodes(['X', 'X']);
  const target = await TestApp.launch();
  await target.restoreBackup(await app.createBackup());

  expect(target.state.scanner.totals.scannedUnitCount).toBe(2);
});
