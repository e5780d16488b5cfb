import type { ChecklistEntry } from '../checklist';
import { formatCodeCell, formatDescriptionCell } from './formatCell';
import { REJECTED_MARKER } from './lines';
import type { FormatOptions } from './parseOptions';
import type { ParsedChecklist } from './parseResult';
import { getConfiguredSeparator } from './separators';

/** A serial line is one code, so descriptions need a table. */
const SERIAL_HEADER_ROW = 'Serial,Description';

/** Writes `entries` as text that `parseChecklist` reads back unchanged under the same `options`. */
export function formatChecklist(
  entries: readonly ChecklistEntry[],
  options: FormatOptions,
): string {
  const separator = getConfiguredSeparator(options) ?? ',';
  const lines = entries.map(({ code, expectedQty, description }) => {
    const cells = [formatCodeCell(code)];
    if (options.mode === 'quantity') {
      cells.push(String(expectedQty));
    }
    if (description) {
      cells.push(formatDescriptionCell(description));
    }
    return cells.join(separator);
  });
  if (options.mode === 'serial' && entries.some(entry => entry.description)) {
    lines.unshift(SERIAL_HEADER_ROW);
  }
  return lines.join('\n');
}

/** Writes the entries of an import, then its rejected lines behind a marker that keeps them rejected. */
export function formatEditorText(
  parsed: ParsedChecklist,
  options: FormatOptions,
): string {
  return [
    formatChecklist(parsed.entries, options),
    ...parsed.rejectedLines.map(({ text }) => `${REJECTED_MARKER} ${text}`),
  ]
    .filter(text => text !== '')
    .join('\n');
}
