import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { OperatorError } from '@app/data/OperatorError';

import {
  type BackupLine,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_TEXT,
  type Preamble,
  updateChecksum,
} from './format';

const BUFFER_LENGTH = 256 * 1024;

/** Writes JSON Lines through a buffer, and keeps their checksum and total size. */
export class BackupFileWriter {
  private readonly appendText: (text: string) => Promise<void>;
  private buffer = '';
  private checksum = 0;
  private sizeBytes = 0;

  constructor(appendText: (text: string) => Promise<void>) {
    this.appendText = appendText;
  }

  async writeLine(value: Preamble | BackupLine): Promise<void> {
    const line = `${JSON.stringify(value)}\n`;
    const bytes = utf8fromStringLoose(line);
    this.checksum = updateChecksum(this.checksum, bytes);
    this.sizeBytes += bytes.length;
    if (this.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new OperatorError(
        'Too much data for one backup',
        `A backup holds up to ${MAX_BACKUP_SIZE_TEXT}. Delete old checks in History, then back up again.`,
      );
    }
    this.buffer += line;
    if (this.buffer.length >= BUFFER_LENGTH) {
      await this.flushBuffer();
    }
  }

  async writeEnd(): Promise<void> {
    await this.writeLine({ type: 'end', checksum: this.checksum });
    await this.flushBuffer();
  }

  private async flushBuffer(): Promise<void> {
    await this.appendText(this.buffer);
    this.buffer = '';
  }
}
