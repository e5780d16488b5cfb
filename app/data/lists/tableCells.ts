import Papa from 'papaparse';

/** A well-formed CSV row. */
export interface Row {
  /** The number of its first line. */
  lineNo: number;
  text: string;
  /** The result of `splitSimpleRow`. */
  cells: string[] | null;
}

/**
 * Returns the cells of `line`, or `null` unless each quoted cell ends at its next quote.
 * Papa Parse takes several times as long on Hermes once a file has a single quote.
 */
export function splitSimpleRow(
  line: string,
  separator: string,
): string[] | null {
  if (!line.includes('"')) {
    return line.split(separator);
  }
  const { length } = line;
  const cells: string[] = [];
  for (let start = 0; start <= length;) {
    if (line[start] === '"') {
      const end = line.indexOf('"', start + 1);
      if (end === -1 || (end + 1 < length && line[end + 1] !== separator)) {
        return null;
      }
      cells.push(line.slice(start + 1, end));
      start = end + 2;
    } else {
      const separatorIndex = line.indexOf(separator, start);
      const end = separatorIndex === -1 ? length : separatorIndex;
      cells.push(line.slice(start, end));
      start = end + 1;
    }
  }
  return cells;
}

/** Returns the cells of those `rows` that have none yet. */
export function parseComplexRows(
  rows: readonly Row[],
  separator: string,
): string[][] {
  const texts = rows.filter(row => row.cells === null).map(row => row.text);
  // The outer line breaks exempt the first row from BOM removal and let the last one end in spaces.
  return Papa.parse<string[]>(`\n${texts.join('\n')}\n`, {
    delimiter: separator,
    newline: '\n',
  }).data.slice(1);
}
