import { Platform } from 'react-native';

import {
  CachesDirectoryPath,
  filesByPath,
  resetFileSystem,
} from '../../../../test/native/fakeFileSystem';
import { pickFile } from './pickFile';

const mockPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../test/native/fakeFileSystem'),
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const nativePicker = {
    pick: options => mockPicker.pick(options),
    keepLocalCopy: options => mockPicker.keepLocalCopy(options),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNDocumentPicker' ? nativePicker : registry.getEnforcing(name),
  };
});

const MAX_SIZE_BYTES = 100;

/** Like Android, the double percent-encodes the copy's URI and fails to copy an empty file. */
function selectDocument(bytes, fields = {}) {
  mockPicker.pick.mockResolvedValue([
    {
      uri: 'content://documents/7',
      name: 'PO #7 100%.csv',
      type: 'text/csv',
      nativeType: 'text/csv',
      size: bytes.length,
      ...fields,
    },
  ]);
  mockPicker.keepLocalCopy.mockImplementation(async ({ files }) => {
    if (bytes.length === 0) {
      return [{ status: 'error', copyError: 'No data was copied' }];
    }
    const filePath = `${CachesDirectoryPath}/unique/${files[0].fileName}`;
    filesByPath.set(filePath, Buffer.from(bytes));
    return [{ status: 'success', localUri: `file://${encodeURI(filePath)}` }];
  });
}

function pickChecklist() {
  return pickFile('checklist', MAX_SIZE_BYTES);
}

beforeEach(() => {
  resetFileSystem();
  mockPicker.pick.mockReset();
  mockPicker.keepLocalCopy.mockReset();
  Platform.OS = 'ios';
});

test('bytes that are not UTF-8 are read unchanged from a percent-encoded URI', async () => {
  selectDocument([0xff, 0xfe, 0x41, 0x00]);
  const file = await pickChecklist();
  expect([...(await file.readBytes(0, 4))]).toEqual([0xff, 0xfe, 0x41, 0x00]);
});

test.each([
  [1, 2, [20, 30]],
  [1, 0, []],
])('offset %d and length %d read %j', async (offset, length, expectedBytes) => {
  selectDocument([10, 20, 30, 40]);
  const file = await pickChecklist();
  expect([...(await file.readBytes(offset, length))]).toEqual(expectedBytes);
});

test("the file keeps the provider's name", async () => {
  selectDocument([1]);
  expect((await pickChecklist()).name).toBe('PO #7 100%.csv');
});

test('a missing name and size are filled in', async () => {
  selectDocument([1, 2, 3], { name: null, size: null });
  expect(await pickChecklist()).toMatchObject({
    name: 'Imported file',
    sizeBytes: 3,
  });
});

test('an oversized file reports its size without being copied', async () => {
  selectDocument([1], { size: MAX_SIZE_BYTES + 1 });
  expect((await pickChecklist()).sizeBytes).toBe(MAX_SIZE_BYTES + 1);
  expect(filesByPath.size).toBe(0);
});

test('an empty file that cannot be copied reads as empty', async () => {
  selectDocument([]);
  const file = await pickChecklist();
  expect(await file.readBytes(0, file.sizeBytes)).toHaveLength(0);
});

test('a failed copy of a file with content rejects', async () => {
  selectDocument([], { size: 5 });
  await expect(pickChecklist()).rejects.toThrow('keepLocalCopy failed');
});

test('release deletes the copy', async () => {
  selectDocument([1]);
  await (await pickChecklist()).release();
  expect(filesByPath.size).toBe(0);
});

test('release resolves when the system has purged the copy', async () => {
  selectDocument([1]);
  const file = await pickChecklist();
  resetFileSystem();
  await expect(file.release()).resolves.toBeUndefined();
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'the error code %s resolves to null',
  async code => {
    mockPicker.pick.mockRejectedValue({ code });
    expect(await pickChecklist()).toBeNull();
  },
);

test('any other picker error rejects', async () => {
  mockPicker.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(pickChecklist()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test.each([
  ['android', 'checklist', ['text/*']],
  [
    'ios',
    'checklist',
    [
      'public.plain-text',
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
    ],
  ],
  ['ios', 'backup', ['public.item']],
])('on %s a %s is picked from %j', async (platform, kind, expectedTypes) => {
  Platform.OS = platform;
  selectDocument([1]);
  await pickFile(kind, MAX_SIZE_BYTES);
  expect(mockPicker.pick.mock.lastCall[0].type).toEqual(
    expect.arrayContaining(expectedTypes),
  );
});
