import { selectChecklists } from '@app/features/checklists/slice';
import {
  loadChecklistEntries,
  loadEditorText,
} from '@app/features/checklists/thunks';
import { selectSessions } from '@app/features/history/slice';
import { loadResultLines } from '@app/features/results/thunks';

import type { TestApp } from '../TestApp';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function readSession(app: TestApp, session) {
  const { status, verdict, checklistSnapshotName, note, recountOf } = session;
  const records = await app.dispatch((_dispatch, _getState, context) =>
    context.sessionController.readLogRecords(session),
  );
  return {
    status,
    verdict,
    checklistSnapshotName,
    note,
    isRecount: recountOf !== null,
    records: records.map(record => ({ ...record, scannedAt: undefined })),
    lines:
      status === 'finished'
        ? await app.dispatch(loadResultLines(session.id))
        : [],
  };
}

/** Reads all data in a form without ids and times, which two runs of an operation share. */
export async function readAppData(app: TestApp) {
  const checklists = await Promise.all(
    selectChecklists(app.state).map(async ({ id, name }) => ({
      name,
      entries: await app.dispatch(loadChecklistEntries(id)),
      editorText: await app.dispatch(loadEditorText(id)),
    })),
  );
  const sessions = await Promise.all(
    selectSessions(app.state).map(session => readSession(app, session)),
  );
  return {
    items: [...checklists, ...sessions]
      .map(item => JSON.stringify(item))
      .sort(),
    damagedHeaderCount: app.state.storage.damagedHeaderCount,
    scannerStatus: app.state.scanner.status,
    totals: app.state.scanner.totals,
  };
}

export function getKeyPatterns(app: TestApp) {
  return app
    .getStoredKeys()
    .map(key => key.replace(UUID_PATTERN, 'ID'))
    .sort();
}

/** Resolves to `completed`, `rejected`, or `stopped` when the storage stops first. */
export function runUntilStop(app: TestApp, task: () => Promise<unknown>) {
  return new Promise(resolve => {
    app.storage.onStop = () => resolve('stopped');
    task().then(
      () => resolve('completed'),
      error =>
        resolve(
          error.name === 'OperatorError' ? 'rejected' : Promise.reject(error),
        ),
    );
  });
}

/** Applies `fault` to the call with `callIndex`, counted from now. */
export function injectFault(app: TestApp, callIndex: number, fault) {
  let callCount = 0;
  app.storage.selectFault = () => (callCount++ === callIndex ? fault : null);
}
