import { trimCode } from '../codeText';
import { isPlainSeparator } from './separators';

export const REJECTED_MARKER = '# REJECTED:';
/** Bounds the work per line. It exceeds the 32,767 characters of a spreadsheet cell. */
const MAX_LINE_LENGTH = 50_000;
const DOS_END_OF_FILE = '\u001A';
const EMPTY_QUOTED_CELLS = /^""(?:[,;\t]+"")*[,;\t]*$/;

/** Matches a formula error that a spreadsheet saved in place of a value. */
export const SPREADSHEET_ERROR =
  /^#(?:N\/A|NV|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|SPILL|WERT|BEZUG)!)(?=$|[,;\t|])/;

export type LineKind =
  'data' | 'blank' | 'comment' | 'empty_cells' | 'rejected_marker' | 'too_long';

/** Splits `text` at LF, CRLF and CR. */
export function splitLines(text: string): string[] {
  return text.replace(/\r\n?/g, '\n').split('\n');
}

/** Removes empty trailing cells from a trimmed `line`. */
export function trimTrailingSeparators(line: string): string {
  let end = line.length;
  while (
    end > 0 &&
    (isPlainSeparator(line[end - 1]) || trimCode(line.charAt(end - 1)) === '')
  ) {
    end -= 1;
  }
  return line.slice(0, end);
}

/** Classifies a trimmed `line`. Only a `data` line can be an entry, a title, a header row or a total row. */
export function getLineKind(line: string): LineKind {
  const firstCharacter = line[0];
  if (firstCharacter === undefined || line === DOS_END_OF_FILE) {
    return 'blank';
  }
  if (firstCharacter === '#' && !SPREADSHEET_ERROR.test(line)) {
    return line.startsWith(REJECTED_MARKER) ? 'rejected_marker' : 'comment';
  }
  if (line.length > MAX_LINE_LENGTH) {
    return 'too_long';
  }
  if (firstCharacter === ',' || firstCharacter === ';') {
    return trimTrailingSeparators(line) === '' ? 'blank' : 'data';
  }
  return firstCharacter === '"' &&
    line[1] === '"' &&
    EMPTY_QUOTED_CELLS.test(line)
    ? 'empty_cells'
    : 'data';
}

export function isDataLine(line: string): boolean {
  return line !== '' && getLineKind(trimCode(line)) === 'data';
}

/** Returns the indexes of the first `limit` lines from `startIndex` on that satisfy `predicate`. */
export function findLineIndexes(
  lines: readonly string[],
  startIndex: number,
  limit: number,
  predicate: (line: string) => boolean,
): number[] {
  const indexes: number[] = [];
  for (
    let index = startIndex;
    index < lines.length && indexes.length < limit;
    index += 1
  ) {
    const line = lines[index];
    if (line && predicate(line)) {
      indexes.push(index);
    }
  }
  return indexes;
}
