import { trimCode } from '../codeText';
import { isPlainSeparator } from './separators';

export const REJECTED_MARKER = '# REJECTED:';
/** Bounds the work per line. It exceeds the 32,767 characters of a spreadsheet cell. */
const MAX_LINE_LENGTH = 50_000;
const DOS_END_OF_FILE = '\u001A';
const EMPTY_QUOTED_CELLS = /^""(?:[,;\t]+"")*[,;\t]*$/;

const SPREADSHEET_ERROR =
  /^#(?:N\/A|NV|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|SPILL|WERT|BEZUG)!)(?=$|[,;\t|])/;

type LineKind =
  'data' | 'blank' | 'comment' | 'empty_cells' | 'rejected_marker' | 'too_long';

/** Whether the first cell of `text` is a formula error that a spreadsheet saved in place of a value. */
export function isSpreadsheetError(text: string): boolean {
  return (text[1] ?? '') >= 'A' && SPREADSHEET_ERROR.test(text);
}

/** Splits `text` at LF, CRLF and CR. On Hermes, this is several times faster than one regular expression. */
export function splitLines(text: string): string[] {
  if (!text.includes('\r')) {
    return text.split('\n');
  }
  const lines = text.split('\r\n');
  const content = lines.join('');
  return content.includes('\r') || content.includes('\n')
    ? lines.join('\n').split('\r').join('\n').split('\n')
    : lines;
}

/** Removes empty trailing cells, quoted or not, from a trimmed `line`. */
export function trimTrailingSeparators(line: string): string {
  let end = line.length;
  while (end > 0) {
    const character = line[end - 1] ?? '';
    if (isPlainSeparator(character) || trimCode(character) === '') {
      end -= 1;
    } else if (
      character === '"' &&
      line[end - 2] === '"' &&
      isPlainSeparator(line[end - 3])
    ) {
      end -= 3;
    } else {
      break;
    }
  }
  return end === line.length ? line : line.slice(0, end);
}

/**
 * Whether `line` is a data line with nothing to trim, unquote or unwrap at either end. The
 * readers skip those steps for such a line, which keeps a large import fast on Hermes.
 */
export function isBareLine(line: string): boolean {
  const first = line[0] ?? '';
  const last = line[line.length - 1] ?? '';
  // The range from `0` to `z` excludes whitespace, quotes, commas and `#`.
  return (
    first >= '0' &&
    first <= 'z' &&
    first !== ';' &&
    first !== '=' &&
    last >= '0' &&
    last <= 'z' &&
    last !== ';' &&
    line.length <= MAX_LINE_LENGTH
  );
}

/** Classifies a trimmed `line`. Only a `data` line can be an entry, a title, a header row or a total row. */
export function getLineKind(line: string): LineKind {
  const firstCharacter = line[0];
  if (firstCharacter === undefined || line === DOS_END_OF_FILE) {
    return 'blank';
  }
  if (firstCharacter === '#' && !isSpreadsheetError(line)) {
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
