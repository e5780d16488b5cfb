import { parseSerialList } from '../../../test/listParsing';
import { checklistNameSchema } from '../checklist';
import { MAX_FILE_SIZE_BYTES } from '../limits';
import {
  assertChecklistFileSize,
  decodeChecklistFile,
  getDefaultChecklistName,
} from './checklistFile';

describe('assertChecklistFileSize', () => {
  it('accepts exactly 2 MB', () => {
    expect(() => assertChecklistFileSize(MAX_FILE_SIZE_BYTES)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertChecklistFileSize(MAX_FILE_SIZE_BYTES + 1)).toThrow(
      /2 MB/,
    );
  });
});

describe('decodeChecklistFile', () => {
  it.each([
    ['UTF-8', Buffer.from('\uFEFFÖ1')],
    ['UTF-16LE', Buffer.from('\uFEFFÖ1', 'utf16le')],
    ['UTF-16BE', Buffer.from('\uFEFFÖ1', 'utf16le').swap16()],
  ])('follows a %s byte order mark', (_title, bytes) => {
    expect(decodeChecklistFile(Uint8Array.from(bytes), 'windows-1251')).toBe(
      'Ö1',
    );
  });

  it.each([
    ['windows-1252', 'È'],
    ['windows-1250', 'Č'],
    ['windows-1251', 'И'],
  ])('decodes %s on request', (encoding, text) => {
    expect(decodeChecklistFile(Uint8Array.of(0xc8), encoding)).toBe(text);
  });

  it('lets the parser flag bytes that are not UTF-8', () => {
    const text = decodeChecklistFile(Uint8Array.of(0xc8, 0x31));
    expect(parseSerialList(text)).toMatchObject({
      hasEncodingErrors: true,
      isRefused: false,
    });
  });
});

describe('getDefaultChecklistName', () => {
  it('removes the extension', () => {
    expect(getDefaultChecklistName('PO 12.5.CSV')).toBe('PO 12.5');
  });

  it.each(['.txt', ' ', `${'n'.repeat(300)}.txt`])(
    'returns a valid name for %j',
    fileName => {
      expect(
        checklistNameSchema.safeParse(getDefaultChecklistName(fileName))
          .success,
      ).toBe(true);
    },
  );
});
