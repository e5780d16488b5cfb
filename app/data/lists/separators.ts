import type { FormatOptions } from './parseOptions';

const SETTING_SEPARATORS = { comma: ',', tab: '\t', semicolon: ';' };
/** In order of precedence: a comma is common in the text of a semicolon table, but not the reverse. */
export const TABLE_SEPARATORS = ['\t', ';', ',', '|'];
const QUOTED_SECTION = /"[^"]*"/g;
const SEPARATOR_HINT = /^\uFEFF?"?sep=([,;\t|])(.*)$/i;

export const ANY_SEPARATOR = /[,;\t|]/;

/** Whether `character` separates the cells of the plain format. */
export function isPlainSeparator(character: string | undefined): boolean {
  return character === ',' || character === ';' || character === '\t';
}

/** Returns the separator that the setting forces, or `null` for automatic choice. */
export function getConfiguredSeparator({
  mode,
  quantitySeparator,
}: FormatOptions): string | null {
  return mode === 'serial' || quantitySeparator === 'auto'
    ? null
    : SETTING_SEPARATORS[quantitySeparator];
}

/** Returns the separator that an Excel `sep=;` line declares, or `null` for any other `line`. */
export function parseSeparatorHint(line: string): string | null {
  const [, separator, suffix = ''] = SEPARATOR_HINT.exec(line) ?? [];
  return separator !== undefined && /^"?[,;\s]*$/.test(suffix)
    ? separator
    : null;
}

/**
 * Returns the separator that the most `lines` have outside quotes, or `null` if none has one.
 * A `fixedSeparator` is the only candidate.
 */
export function detectSeparator(
  lines: readonly string[],
  fixedSeparator: string | null,
): string | null {
  const candidates =
    fixedSeparator === null ? TABLE_SEPARATORS : [fixedSeparator];
  const unquotedLines = lines.map(line => line.replace(QUOTED_SECTION, '_'));
  let bestSeparator: string | null = null;
  let bestLineCount = 0;
  for (const separator of candidates) {
    const lineCount = unquotedLines.filter(line =>
      line.includes(separator),
    ).length;
    if (lineCount > bestLineCount) {
      bestSeparator = separator;
      bestLineCount = lineCount;
    }
  }
  return bestSeparator;
}
