import {
  MAX_CODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_FILE_SIZE_BYTES,
} from '@app/data/limits';
import { selectSessions } from '@app/features/history/slice';

import { buildCodes, buildEntries } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { selectChecklistsByMode } from './slice';
import {
  deleteChecklist,
  loadChecklistEntries,
  loadEditorText,
  pickChecklistFile,
  shareChecklistText,
} from './thunks';

let app;
beforeEach(async () => {
  app = await TestApp.launch();
});
afterEach(() => jest.restoreAllMocks());

describe('pickChecklistFile', () => {
  test('returns the name and bytes, and releases the file', async () => {
    app.services.files.queuePick('list.txt', 'A1');

    expect(await app.dispatch(pickChecklistFile())).toEqual({
      fileName: 'list.txt',
      bytes: Uint8Array.of(65, 49),
    });
    expect(app.services.files.releasedFileNames).toEqual(['list.txt']);
  });

  test('resolves to null when the picker is cancelled', async () => {
    expect(await app.dispatch(pickChecklistFile())).toBeNull();
  });

  test('refuses an oversized file', async () => {
    app.services.files.queuePick(
      'list.txt',
      new Uint8Array(MAX_FILE_SIZE_BYTES + 1),
    );

    await expect(app.dispatch(pickChecklistFile())).rejects.toThrow('2 MB');
  });

  test('reports an unreadable file', async () => {
    jest
      .spyOn(app.services.files, 'pickFile')
      .mockRejectedValue(new Error('EIO'));

    await expect(app.dispatch(pickChecklistFile())).rejects.toMatchObject({
      title: 'Could not read the file',
    });
  });
});

describe('saveChecklist', () => {
  test('acts once on a double tap', async () => {
    await Promise.all([app.saveList(), app.saveList()]);

    expect(selectChecklistsByMode(app.state, 'serial')).toHaveLength(1);
  });

  test('saves both of two different overlapping drafts', async () => {
    await Promise.all([app.saveList(['A1']), app.saveList(['B1'])]);

    expect(selectChecklistsByMode(app.state, 'serial')).toHaveLength(2);
  });

  test('keeps sourceFileName and createdAt in an edit', async () => {
    const { id, createdAt } = await app.saveList(['A1'], {
      sourceFileName: 'list.txt',
    });
    jest.spyOn(Date, 'now').mockReturnValue(createdAt + 5);

    expect(await app.saveList(['B1'], { checklistId: id })).toMatchObject({
      id,
      createdAt,
      updatedAt: createdAt + 5,
      sourceFileName: 'list.txt',
    });
  });

  test('removes the replaced revision when no session refers to it', async () => {
    const { id, revisionId } = await app.saveList();
    await app.saveList(['B1'], { checklistId: id });

    expect(app.getStoredKeys().join()).not.toContain(revisionId);
  });

  test('does not revive a list whose deletion overlaps the edit', async () => {
    const { id } = await app.saveList();
    app.dispatch(deleteChecklist(id));

    await expect(app.saveList(['B1'], { checklistId: id })).rejects.toThrow(
      'another list',
    );
  });

  test('stores the longest entries within the value size limit', async () => {
    const entries = buildEntries(buildCodes(1_000)).map(entry => ({
      ...entry,
      code: entry.code.padEnd(MAX_CODE_LENGTH, '\u0001'),
      description: '\u0001'.repeat(MAX_DESCRIPTION_LENGTH),
    }));
    const { id } = await app.saveList([], { entries });

    expect(await app.dispatch(loadChecklistEntries(id))).toEqual(entries);
  });
});

describe('loadEditorText', () => {
  test('formats the entries when no text was saved', async () => {
    const { id } = await app.saveList({ X: 2 });

    expect((await app.dispatch(loadEditorText(id))).trim()).toBe('X,2');
  });

  test('returns a saved text of several megabytes unchanged', async () => {
    const editorText = `#${'📦'.repeat(600_000)}`;
    const { id } = await app.saveList(['A1'], { editorText });

    expect((await app.dispatch(loadEditorText(id))) === editorText).toBe(true);
  });
});

test('selectChecklistsByMode returns the lists of one mode, newest first', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1);
  const first = await app.saveList();
  await app.saveList({ X: 1 });
  now.mockReturnValue(2);
  const second = await app.saveList();

  expect(selectChecklistsByMode(app.state, 'serial')).toEqual([second, first]);
});

test('shareChecklistText shares a .txt file with a sanitized name', async () => {
  await app.dispatch(shareChecklistText({ name: 'PO 1/2', text: 'A1\n' }));

  expect(app.services.files.sharedFiles).toEqual([
    { fileName: 'PO 1_2.txt', mimeType: 'text/plain', text: 'A1\n' },
  ]);
});

test('deleteChecklist deletes its sessions and leaves no keys', async () => {
  const initialKeys = app.getStoredKeys();
  const { id } = await app.saveList();
  await app.completeSession(id, ['A1']);
  await app.saveList(['B1'], { checklistId: id });
  await app.startSession(id);
  await app.scanCodes(['B1']);
  await app.dispatch(deleteChecklist(id));

  expect(selectSessions(app.state)).toEqual([]);
  expect(app.getStoredKeys()).toEqual(initialKeys);
});
