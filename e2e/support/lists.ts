export interface TextFile {
  name: string;
  text: string;
}

export const SERIAL_MODE = 'Serial Number Verification';
export const QUANTITY_MODE = 'Quantity Check';

export type ModeName = typeof SERIAL_MODE | typeof QUANTITY_MODE;

export const MONITORS_FILE = createListFile('Monitors.txt', [
  'MON-A',
  'MON-B',
  'MON-C',
]);

export function createListFile(
  name: string,
  lines: readonly string[],
): TextFile {
  return { name, text: `${lines.join('\r\n')}\r\n` };
}

/** Returns `prefix` followed by 00001, 00002 and so on. */
export function createCodes(prefix: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `${prefix}${String(index + 1).padStart(5, '0')}`,
  );
}
