import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { ExportFile, FileService, PickedFile } from '@app/modules/files';

interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** A file service with a queue of picks and a record of shares. */
export class InMemoryFileService implements FileService {
  readonly sharedFiles: SharedFile[] = [];
  /** The names of the picked files that have been released. */
  readonly releasedFileNames: string[] = [];
  private readonly queuedPicks: PickedFile[] = [];

  /** Makes a later `pickFile` return this file. With an empty queue, the picker is cancelled. */
  queuePick(name: string, content: string | Uint8Array): PickedFile {
    const bytes =
      typeof content === 'string' ? utf8fromStringLoose(content) : content;
    let isReleased = false;
    const file: PickedFile = {
      name,
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => {
        if (isReleased || offset + length > bytes.length) {
          throw new Error(
            `Cannot read ${length} bytes at offset ${offset} of ${name}.`,
          );
        }
        return bytes.slice(offset, offset + length);
      },
      release: async () => {
        isReleased = true;
        this.releasedFileNames.push(name);
      },
    };
    this.queuedPicks.push(file);
    return file;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.queuedPicks.shift() ?? null;
  }

  async createExportFile(
    fileName: string,
    mimeType: string,
  ): Promise<ExportFile> {
    const parts: string[] = [];
    return {
      appendText: async text => {
        parts.push(text);
      },
      share: async () => {
        this.sharedFiles.push({ fileName, mimeType, text: parts.join('') });
      },
    };
  }
}
