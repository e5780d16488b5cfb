import type { AppThunk } from '@app/redux/types';

import { translateErrors } from './operatorErrors';

interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export function shareTextFile(file: TextFile): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { files }) =>
    translateErrors('share', async () => {
      const exportFile = await files.createExportFile(
        file.fileName,
        file.mimeType,
      );
      await exportFile.appendText(file.text);
      await exportFile.share();
    });
}
