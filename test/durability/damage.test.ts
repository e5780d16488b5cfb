import { selectChecklists } from '@app/features/checklists/slice';
import {
  deleteChecklist,
  loadChecklistEntries,
  loadEditorText,
} from '@app/features/checklists/thunks';
import { selectSessions } from '@app/features/history/slice';
import { deleteSession } from '@app/features/history/thunks';
import { loadResultLines, shareReport } from '@app/features/results/thunks';
import {
  finishSession,
  startRecount,
} from '@app/features/scanner/sessionThunks';
import { shareBackup } from '@app/features/settings/backupThunks';
import { deleteDamagedItems } from '@app/features/storage/thunks';

import { buildCodes } from '../builders';
import { TestApp } from '../TestApp';

const DAMAGED = { title: 'Saved data is damaged' };
const CODES = buildCodes(450);

const CORRUPTIONS = {
  missing: () => undefined,
  truncated: value => value.slice(0, -5),
  'of another type': () => 'null',
  'one row short': value =>
    JSON.stringify(Object.values(JSON.parse(value)).slice(1)),
  'without valid rows': value =>
    JSON.stringify(Object.values(JSON.parse(value)).map(() => ({}))),
};

let snapshot;
let list;
let otherList;
let finishedId;
let otherFinishedId;
let inProgressId;

beforeAll(async () => {
  const app = await TestApp.launch();
  list = await app.saveList(CODES, { editorText: '# Note' });
  otherList = await app.saveList(['A1']);
  finishedId = await app.completeSession(list.id, CODES);
  otherFinishedId = await app.completeSession(otherList.id, ['A1']);
  inProgressId = (await app.startSession(list.id)).id;
  // The last chunk holds the only scan that fails the check.
  await app.scanCodes([...CODES, 'Q9']);
  snapshot = app.storage.getSnapshot();
});

describe.each(Object.entries(CORRUPTIONS))(
  'a value that is %s',
  (_name, corrupt) => {
    /** Also asserts that the launch changes nothing, and that the other list and session open. */
    async function launchWithDamage(key) {
      const damaged = JSON.parse(
        JSON.stringify({ ...snapshot, [key]: corrupt(snapshot[key]) }),
      );
      const app = await TestApp.launch(damaged);
      expect(app.storage.getSnapshot()).toEqual(damaged);
      expect(
        await app.dispatch(loadChecklistEntries(otherList.id)),
      ).toHaveLength(1);
      expect(await app.dispatch(loadResultLines(otherFinishedId))).toHaveLength(
        1,
      );
      return app;
    }

    test('in the entries prevents a start, but not opening stored results', async () => {
      const app = await launchWithDamage(
        `checklist:${list.id}:${list.revisionId}:entries:1`,
      );

      await expect(app.startSession(list.id)).rejects.toMatchObject(DAMAGED);
      expect(await app.dispatch(loadResultLines(finishedId))).toHaveLength(
        CODES.length,
      );
    });

    test('in the editor text is reported instead of being replaced by the entries', async () => {
      const app = await launchWithDamage(
        `checklist:${list.id}:${list.revisionId}:text:0`,
      );

      await expect(app.dispatch(loadEditorText(list.id))).rejects.toMatchObject(
        DAMAGED,
      );
    });

    test.each(['0', '9', 'count'])(
      'at log:%s of the session in progress yields no verdict',
      async suffix => {
        const app = await launchWithDamage(
          `session:${inProgressId}:log:${suffix}`,
        );
        await app.scanCodes(['SN-0']);

        expect(app.state.scanner.status).toBe('damaged');
        await expect(app.dispatch(finishSession())).rejects.toThrow();
        expect(app.storage.getWriteCalls()).toEqual([]);
      },
    );

    test('in a finished log prevents a recount and the scan log report', async () => {
      const app = await launchWithDamage(`session:${finishedId}:log:8`);

      await expect(
        app.dispatch(startRecount(finishedId)),
      ).rejects.toMatchObject(DAMAGED);
      await expect(
        app.dispatch(shareReport(finishedId, 'scan_log')),
      ).rejects.toMatchObject(DAMAGED);
    });

    test('in the result lines is reported', async () => {
      const app = await launchWithDamage(`session:${finishedId}:results:1`);

      await expect(
        app.dispatch(loadResultLines(finishedId)),
      ).rejects.toMatchObject(DAMAGED);
    });

    test('in a list header is counted, and hides neither other lists nor its sessions', async () => {
      const { state } = await launchWithDamage(`checklist:${list.id}`);

      expect(state.storage.damagedHeaderCount).toBe(1);
      expect(selectChecklists(state)).toEqual([otherList]);
      expect(selectSessions(state)).toHaveLength(3);
    });

    test('in a session header is counted, and hides only that session', async () => {
      const app = await launchWithDamage(`session:${finishedId}`);

      expect(app.state.storage.damagedHeaderCount).toBe(1);
      expect(selectSessions(app.state)).toHaveLength(2);
    });

    test.each(['', ':log:3', ':results:0'])(
      'at session:ID%s leaves only that session out of a backup',
      async suffix => {
        const app = await launchWithDamage(`session:${finishedId}${suffix}`);
        expect(await app.dispatch(shareBackup(() => {}))).toEqual({
          skippedCount: 1,
        });

        const [{ text }] = app.services.files.sharedFiles;
        const plan = await (await TestApp.launch()).restoreBackup(text);
        expect(plan).toMatchObject({
          newChecklistCount: 2,
          newSessionCount: 2,
        });
      },
    );
  },
);

describe('a damaged header', () => {
  test('protects the revision that it may refer to from an edit of the list', async () => {
    const app = await TestApp.launch({
      ...snapshot,
      [`session:${otherFinishedId}`]: '{',
    });
    await app.saveList(['B1'], { checklistId: otherList.id });

    expect((await app.relaunch()).getStoredKeys()).toEqual(
      expect.arrayContaining(Object.keys(snapshot)),
    );
  });

  test('does not keep the keys of a deleted list', async () => {
    const app = await TestApp.launch({
      ...snapshot,
      [`session:${otherFinishedId}`]: '{',
    });
    await app.dispatch(deleteChecklist(list.id));

    expect(app.getStoredKeys().join()).not.toContain(list.id);
  });

  test('is deleted with its chunks by deleteDamagedItems', async () => {
    const app = await TestApp.launch({
      ...snapshot,
      [`checklist:${otherList.id}`]: '{',
      [`session:${otherFinishedId}`]: '{',
    });
    await app.dispatch(deleteDamagedItems());

    expect(app.state.storage.damagedHeaderCount).toBe(0);
    expect(app.getStoredKeys()).toEqual(
      Object.keys(snapshot)
        .filter(
          key => !key.includes(otherList.id) && !key.includes(otherFinishedId),
        )
        .sort(),
    );
  });
});

test('a log record that cannot apply marks the session as damaged', async () => {
  const app = await TestApp.launch({
    ...snapshot,
    [`session:${inProgressId}:log:9`]: '[{"type":"undo","eventIndex":900}]',
  });

  expect(app.state.scanner.status).toBe('damaged');
});

test('a session with a damaged log can be deleted', async () => {
  const app = await TestApp.launch({
    ...snapshot,
    [`session:${inProgressId}:log:0`]: '{',
  });
  await app.dispatch(deleteSession(inProgressId));

  expect(app.state.scanner.status).toBe('idle');
  expect(app.getStoredKeys().join()).not.toContain(inProgressId);
});
