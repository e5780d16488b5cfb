import { MAX_NOTE_LENGTH } from '@app/data/limits';
import { selectSessionById } from '@app/features/history/slice';

import { TestApp } from '../../../test/TestApp';
import { saveSessionNote, shareReport } from './thunks';

let app;
let sessionId;
beforeEach(async () => {
  app = await TestApp.launch();
  sessionId = await app.completeSession((await app.saveList()).id, [
    'A1',
    'Q9',
  ]);
});

test.each([
  ['csv', 'report.csv'],
  ['text', '.txt'],
  ['scan_log', 'log.csv'],
])('shareReport shares the %s report', async (kind, suffix) => {
  await app.dispatch(shareReport(sessionId, kind));

  expect(app.services.files.sharedFiles).toMatchObject([
    {
      fileName: expect.stringContaining(suffix),
      text: expect.stringContaining('Q9'),
    },
  ]);
});

test('shareReport reports a file that cannot be created', async () => {
  jest
    .spyOn(app.services.files, 'createExportFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(
    app.dispatch(shareReport(sessionId, 'csv')),
  ).rejects.toMatchObject({ title: 'Could not share' });
});

test('saveSessionNote stores the note', async () => {
  await app.dispatch(saveSessionNote(sessionId, 'Pallet was wet'));

  expect(selectSessionById((await app.relaunch()).state, sessionId).note).toBe(
    'Pallet was wet',
  );
});

test('saveSessionNote refuses a note above the limit', async () => {
  await expect(
    app.dispatch(saveSessionNote(sessionId, 'x'.repeat(MAX_NOTE_LENGTH + 1))),
  ).rejects.toThrow('Shorten');
});
