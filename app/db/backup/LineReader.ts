const BLOCK_SIZE_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export interface ByteSource {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Reads a file line by line, holding one block and one line in memory. */
export class LineReader {
  private readonly source: ByteSource;
  private unreadBytes: Uint8Array = new Uint8Array(0);
  private nextBlockOffset = 0;

  constructor(source: ByteSource) {
    this.source = source;
  }

  /** Returns the offset of the next line. */
  getOffset(): number {
    return this.nextBlockOffset - this.unreadBytes.length;
  }

  /**
   * Resolves to the next line with its line feed, or to `null` when the file
   * ends before one, or none is in the blocks that hold `maxLength` bytes.
   */
  async readLine(maxLength = Infinity): Promise<Uint8Array | null> {
    const startOffset = this.getOffset();
    const parts: Uint8Array[] = [];
    let lineFeedIndex = this.unreadBytes.indexOf(LINE_FEED);
    while (lineFeedIndex === -1) {
      const offset = this.nextBlockOffset;
      const length = Math.min(BLOCK_SIZE_BYTES, this.source.sizeBytes - offset);
      if (length === 0 || offset - startOffset >= maxLength) {
        return null;
      }
      parts.push(this.unreadBytes);
      this.unreadBytes = await this.source.readBytes(offset, length);
      this.nextBlockOffset += length;
      lineFeedIndex = this.unreadBytes.indexOf(LINE_FEED);
    }
    parts.push(this.unreadBytes.subarray(0, lineFeedIndex + 1));
    this.unreadBytes = this.unreadBytes.subarray(lineFeedIndex + 1);
    return concatenateBytes(parts);
  }
}
