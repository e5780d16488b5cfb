export type PickedFileKind = 'checklist' | 'backup';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads `length` bytes from `offset`. The range must lie within `sizeBytes`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. Never rejects. */
  release(): Promise<void>;
}

export interface ExportFile {
  /** Appends `text` as UTF-8. */
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Also resolves when the operator cancels it. */
  share(): Promise<void>;
}

export interface FileService {
  /**
   * Opens the system picker, and resolves to `null` when the operator cancels it.
   * A file above `maxSizeBytes` resolves with its size, but may be unreadable.
   */
  pickFile(
    kind: PickedFileKind,
    maxSizeBytes: number,
  ): Promise<PickedFile | null>;
  /** Creates an empty temporary file. `fileName` must be sanitized. */
  createExportFile(fileName: string, mimeType: string): Promise<ExportFile>;
}
