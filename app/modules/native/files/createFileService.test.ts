import {
  CachesDirectoryPath,
  filesByPath,
  resetFileSystem,
} from '../../../../test/native/fakeFileSystem';
import { createFileService } from './createFileService';

const mockShareSheet = { isCancelled: false, receivedFiles: [] };

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/native/fakeFileSystem'),
);
jest.mock('./pickFile', () => ({}));
// Like the library, the double parses the URL and rejects a cancellation by default.
jest.mock('react-native-share', () => ({
  async open({ url, type, failOnCancel = true }) {
    if (!mockShareSheet.isCancelled) {
      mockShareSheet.receivedFiles.push({
        path: jest.requireActual('node:url').fileURLToPath(url),
        type,
      });
    } else if (failOnCancel) {
      throw new Error('User did not share');
    }
  },
}));

async function shareTexts(service, fileName, texts) {
  const file = await service.createExportFile(fileName, 'text/csv');
  for (const text of texts) {
    await file.appendText(text);
  }
  await file.share();
  return mockShareSheet.receivedFiles.at(-1);
}

beforeEach(() => {
  resetFileSystem();
  Object.assign(mockShareSheet, { isCancelled: false, receivedFiles: [] });
});

test('the shared file holds the appended texts as UTF-8', async () => {
  const { path } = await shareTexts(createFileService(), 'report.csv', [
    '\ufeffMüller,',
    '12',
  ]);
  expect(filesByPath.get(path)).toEqual(Buffer.from('\ufeffMüller,12', 'utf8'));
});

test('the share sheet receives the MIME type', async () => {
  const { type } = await shareTexts(createFileService(), 'report.csv', []);
  expect(type).toBe('text/csv');
});

test('URL delimiters in the file name reach the receiving app', async () => {
  const { path } = await shareTexts(
    createFileService(),
    'PO #7? 100% Ü.csv',
    [],
  );
  expect(path).toMatch(/\/PO #7\? 100% Ü\.csv$/);
});

test('a cancelled share resolves', async () => {
  mockShareSheet.isCancelled = true;
  await expect(
    shareTexts(createFileService(), 'report.csv', []),
  ).resolves.toBeUndefined();
});

test('a second export of the same name leaves the first file intact', async () => {
  const service = createFileService();
  const { path } = await shareTexts(service, 'report.csv', ['first']);
  await shareTexts(service, 'report.csv', ['second']);
  expect(filesByPath.get(path).toString()).toBe('first');
});

test('a launch deletes only the exports of earlier launches', async () => {
  filesByPath.set(
    `${CachesDirectoryPath}/exports/old/report.csv`,
    Buffer.from('old'),
  );
  const { path } = await shareTexts(createFileService(), 'report.csv', ['new']);
  expect([...filesByPath.keys()]).toEqual([path]);
});
