import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { FileService } from '../../files';
import { createExportFile } from './createExportFile';
import { deleteTemporaryDirectory } from './deleteTemporaryDirectory';
import { pickFile } from './pickFile';

export function createFileService(): FileService {
  // The share library's Android FileProvider serves only files in the cache.
  const exportRootDirectory = `${CachesDirectoryPath}/exports`;
  // The receiving app can read a file after the share sheet has closed, so
  // exports are deleted at the next launch and never overwritten.
  const cleanupPromise = deleteTemporaryDirectory(exportRootDirectory);

  return {
    pickFile,
    async createExportFile(fileName, mimeType) {
      await cleanupPromise;
      return createExportFile(
        `${exportRootDirectory}/${createUuid()}`,
        fileName,
        mimeType,
      );
    },
  };
}
