import type { TextFile } from '@app/data/reports/report';
import type { AppThunk } from '@app/redux/types';

import { translateErrors } from './operatorErrors';

export function shareTextFile(file: TextFile): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { files }) =>
    translateErrors('share', async () => {
      const exportFile = await files.createExportFile(
        file.fileName,
        file.mimeType,
      );
      for (const text of file.textParts) {
        await exportFile.appendText(text);
      }
      await exportFile.share();
    });
}
