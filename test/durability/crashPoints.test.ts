import { deleteChecklist } from '@app/features/checklists/thunks';
import { deleteSession } from '@app/features/history/thunks';
import { saveSessionNote } from '@app/features/results/thunks';
import {
  setScanQuantity,
  undoLastScan,
} from '@app/features/scanner/scanThunks';
import {
  finishSession,
  startRecount,
} from '@app/features/scanner/sessionThunks';

import { buildCodes } from '../builders';
import { TestApp } from '../TestApp';
import {
  getKeyPatterns,
  injectFault,
  readAppData,
  runUntilStop,
} from './appState';

// From 451 sessions, the headers of a deletion or a restore exceed one batch.
const LARGE_SESSION_COUNT = 460;

async function addSessions(app, name, sessionCount) {
  const { id } = await app.saveList(['A1'], { name });
  for (let index = 0; index < sessionCount; index += 1) {
    await app.completeSession(id, ['A1']);
  }
  return id;
}

/** The session in progress has one full log chunk, so that the next record starts another. */
async function createFixture() {
  const app = await TestApp.launch();
  const serialList = await app.saveList(buildCodes(450), { name: 'Laptops' });
  const quantityList = await app.saveList({ X: 60, Y: 1 }, { name: 'Bolts' });
  const finishedId = await app.completeSession(serialList.id, buildCodes(120));
  const inProgress = await app.startSession(quantityList.id);
  await app.scanCodes(Array(50).fill('X'));

  const source = await TestApp.launch();
  await addSessions(source, 'Pallet', 2);
  return {
    snapshot: app.storage.getSnapshot(),
    serialListId: serialList.id,
    quantityListId: quantityList.id,
    finishedId,
    inProgressId: inProgress.id,
    backup: await source.createBackup(),
  };
}

async function createLargeFixture() {
  const app = await TestApp.launch();
  const listId = await addSessions(app, 'Daily', LARGE_SESSION_COUNT);
  const source = await TestApp.launch();
  await addSessions(source, 'Weekly', LARGE_SESSION_COUNT);
  return {
    snapshot: app.storage.getSnapshot(),
    listId,
    backup: await source.createBackup(),
  };
}

const OPERATIONS = {
  import: app => app.saveList(buildCodes(10_001), { editorText: '# Note' }),
  edit: (app, { serialListId }) =>
    app.saveList(['B1'], { checklistId: serialListId }),
  start: (app, { serialListId }) => app.startSession(serialListId),
  finish: app => app.dispatch(finishSession()),
  recount: (app, { finishedId }) => app.dispatch(startRecount(finishedId)),
  note: (app, { finishedId }) =>
    app.dispatch(saveSessionNote(finishedId, 'Wet')),
  'delete a finished session': (app, { finishedId }) =>
    app.dispatch(deleteSession(finishedId)),
  'delete the session in progress': (app, { inProgressId }) =>
    app.dispatch(deleteSession(inProgressId)),
  'delete a list': (app, { quantityListId }) =>
    app.dispatch(deleteChecklist(quantityListId)),
  restore: (app, { backup }) => app.restoreBackup(backup),
};

function dispatchAndSave(app, thunk) {
  app.dispatch(thunk);
  return app.waitForWrites();
}

const LOG_OPERATIONS = {
  scan: app => app.scanCodes(['Y']),
  undo: app => dispatchAndSave(app, undoLastScan()),
  quantity: app => dispatchAndSave(app, setScanQuantity(3, 5)),
};

const LARGE_OPERATIONS = {
  'delete a list': (app, { listId }) => app.dispatch(deleteChecklist(listId)),
  restore: OPERATIONS.restore,
};

async function readAfterRelaunch(app) {
  const relaunched = await app.relaunch();
  return {
    data: await readAppData(relaunched),
    keys: getKeyPatterns(relaunched),
  };
}

/** Runs `operation` once for each of its storage calls, or of the last `maxCallCount`. */
async function runWithFaults(
  fixture,
  operation,
  fault,
  maxCallCount = Infinity,
) {
  const reference = await TestApp.launch(fixture.snapshot);
  const before = await readAfterRelaunch(reference);
  const launchCallCount = reference.storage.calls.length;
  await operation(reference, fixture);
  const callCount = reference.storage.calls.length - launchCallCount;
  const after = await readAfterRelaunch(reference);
  expect(after).not.toEqual(before);

  const runs = [];
  for (
    let index = Math.max(0, callCount - maxCallCount);
    index < callCount;
    index += 1
  ) {
    const app = await TestApp.launch(fixture.snapshot);
    injectFault(app, index, fault);
    runs.push({
      app,
      outcome: await runUntilStop(app, () => operation(app, fixture)),
    });
  }
  return { before, after, runs };
}

async function expectAtomicStops(...runArguments) {
  const { before, after, runs } = await runWithFaults(...runArguments);
  for (const { app, outcome } of runs) {
    expect(outcome).toBe('stopped');
    expect([before, after]).toContainEqual(await readAfterRelaunch(app));
  }
}

async function expectTruthfulFailures(...runArguments) {
  const { before, after, runs } = await runWithFaults(...runArguments);
  expect(runs.map(run => run.outcome)).toContain('rejected');
  for (const { app, outcome } of runs) {
    const expected = outcome === 'rejected' ? before : after;
    await app.waitForWrites();
    expect(await readAppData(app)).toEqual(expected.data);
    expect(await readAfterRelaunch(app)).toEqual(expected);
  }
}

describe('with a few sessions', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createFixture();
  });

  describe.each(['stop_before', 'stop_after'])(
    '%s at any storage call',
    fault => {
      test.each(Object.entries({ ...OPERATIONS, ...LOG_OPERATIONS }))(
        'of %s leaves the data and keys of before or after',
        (_name, operation) => expectAtomicStops(fixture, operation, fault),
      );
    },
  );

  test.each(Object.entries(OPERATIONS))(
    'after a failed storage call, %s has taken effect only if it resolved',
    (_name, operation) => expectTruthfulFailures(fixture, operation, 'fail'),
  );
});

describe('with more headers than one batch holds', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createLargeFixture();
  });

  test.each(Object.entries(LARGE_OPERATIONS))(
    'a stop during the commit of %s leaves the data and keys of before or after',
    (_name, operation) =>
      expectAtomicStops(fixture, operation, 'stop_after', 7),
  );

  test.each(Object.entries(LARGE_OPERATIONS))(
    'after a failure during its commit, %s has taken effect only if it resolved',
    (_name, operation) => expectTruthfulFailures(fixture, operation, 'fail', 7),
  );
});
