import { Platform } from 'react-native';
import { read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { PickedFile, PickedFileKind } from '../../files';
import { deleteTemporaryDirectory } from './deleteTemporaryDirectory';

/** The provider's file name may contain any character, so the copy gets a fixed one. */
const COPY_FILE_NAME = 'picked-file';
const FALLBACK_DISPLAY_NAME = 'Imported file';

// Mail programs on Windows label a .csv attachment as an Excel or a binary file.
const ANDROID_CHECKLIST_TYPES = [
  'text/*',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const IOS_CHECKLIST_TYPES = [
  'public.plain-text',
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
];

function getFileTypes(kind: PickedFileKind): string[] {
  if (kind === 'backup') {
    // A backup's type depends on the apps that carried it, so only its content is validated.
    return [types.allFiles];
  }
  return Platform.OS === 'android'
    ? ANDROID_CHECKLIST_TYPES
    : IOS_CHECKLIST_TYPES;
}

/** Resolves to `null` when the picker is cancelled or already open. */
async function pickDocument(
  kind: PickedFileKind,
): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: getFileTypes(kind) });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

/** Describes a file that has no local copy, because it is empty or too large. */
function createUncopiedFile(name: string, sizeBytes: number): PickedFile {
  return {
    name,
    sizeBytes,
    async readBytes(_offset, length) {
      if (length > 0) {
        throw new Error(
          `Cannot read ${length} bytes: the file was not copied.`,
        );
      }
      return new Uint8Array();
    },
    release: () => Promise.resolve(),
  };
}

async function openLocalCopy(
  name: string,
  localUri: string,
): Promise<PickedFile> {
  // The picker percent-encodes the URI, and the file system library does not decode it.
  const filePath = decodeURIComponent(localUri.replace(/^file:\/\//, ''));
  const { size } = await stat(filePath);
  return {
    name,
    sizeBytes: size,
    async readBytes(offset, length) {
      // On iOS, a length of 0 reads to the end of the file.
      return length === 0
        ? new Uint8Array()
        : fromBase64(await read(filePath, length, offset, 'base64'));
    },
    // keepLocalCopy creates a new directory for each copy.
    release: () =>
      deleteTemporaryDirectory(filePath.slice(0, filePath.lastIndexOf('/'))),
  };
}

export async function pickFile(
  kind: PickedFileKind,
  maxSizeBytes: number,
): Promise<PickedFile | null> {
  const document = await pickDocument(kind);
  if (document === null) {
    return null;
  }
  const name = document.name ?? FALLBACK_DISPLAY_NAME;
  if (document.size !== null && document.size > maxSizeBytes) {
    return createUncopiedFile(name, document.size);
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return openLocalCopy(name, copy.localUri);
  }
  // Android reports copying an empty file as an error.
  if (document.size === 0) {
    return createUncopiedFile(name, 0);
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}
