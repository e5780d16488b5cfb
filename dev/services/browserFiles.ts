import type {
  FileService,
  PickedFile,
  PickedFileKind,
} from '@app/modules/files';

const ACCEPTED_EXTENSIONS: Record<PickedFileKind, string> = {
  checklist: '.txt,.csv,.tsv',
  backup: '',
};

function requestUpload(kind: PickedFileKind): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_EXTENSIONS[kind];
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // The browser makes no temporary copy.
    release: async () => {},
  };
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/**
 * Uploads in place of the system picker and downloads in place of the share sheet.
 * When `getSampleFile` returns a file, a checklist import takes it without a dialog.
 */
export function createBrowserFiles(
  getSampleFile: () => File | null,
): FileService {
  return {
    async pickFile(kind) {
      const sampleFile = kind === 'checklist' ? getSampleFile() : null;
      const file = sampleFile ?? (await requestUpload(kind));
      return file && createPickedFile(file);
    },
    async createExportFile(fileName, mimeType) {
      const parts: Blob[] = [];
      return {
        async appendText(text) {
          parts.push(new Blob([text]));
        },
        async share() {
          downloadFile(new File(parts, fileName, { type: mimeType }));
        },
      };
    },
  };
}
