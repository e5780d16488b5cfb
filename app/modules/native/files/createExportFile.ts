import { appendFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ExportFile } from '../../files';

/** The share library parses the URL, so a raw `#`, `?` or `%` would change the path. */
function convertPathToUrl(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function createExportFile(
  directory: string,
  fileName: string,
  mimeType: string,
): Promise<ExportFile> {
  const filePath = `${directory}/${fileName}`;
  await mkdir(directory);
  await writeFile(filePath, '', 'utf8');

  return {
    appendText: text => appendFile(filePath, text, 'utf8'),
    async share() {
      await Share.open({
        url: convertPathToUrl(filePath),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
