import type { ChecklistEntry, Mode } from '../checklist';
import { formatCount, formatNumber } from '../formatting';
import { truncateText } from './cells';
import { isLineNumberSequence } from './columns';
import { isQuantityHeading, isSerialHeading, isTotalLabel } from './headings';
import type { ListDocument } from './readList';
import { SKIP_REASONS } from './reasons';
import { TABLE_SEPARATORS } from './separators';

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 40;
/** Damage to a whole column shows in its first entries, and titles and footers are at the ends. */
const SAMPLE_SIZE = 50;
const MAX_TEXT_CODE_COUNT = 10;

const TEXT_CODE = /^\D*$|\s/;
/** A leading apostrophe, a zero fraction, thousands separators, or digits rounded after the 15th. */
const REFORMATTED_CODE =
  /^'\d|^\d{5,}[.,]00?$|^\d{1,3}(?:,\d{3}){2,}$|^[1-9]\d{14}0{3,}$/;
const ALIGNED_COLUMNS = /\S {2,}\S/;
const CODE_COMMENT = /^#[^\s#]*\d/;
const CODE_TITLE = /^"?[^\s,;]*\d[^\s,;]*(?:[,;\t]|$)/;

interface Example {
  lineNo: number;
  text: string;
}

/** Appends the first `examples` to `message`, or returns `null` if there are none. */
function describeLines(
  message: string,
  examples: readonly Example[],
): string | null {
  if (examples.length === 0) {
    return null;
  }
  const list = examples
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(
      ({ lineNo, text }) =>
        `line ${lineNo} (${truncateText(text, MAX_EXAMPLE_LENGTH)})`,
    )
    .join(', ');
  const otherCount = examples.length - MAX_EXAMPLE_COUNT;
  const others =
    otherCount > 0 ? ` and ${formatCount(otherCount, 'more line')}` : '';
  return `${message} See ${list}${others}.`;
}

function toExamples(
  entries: readonly Pick<ChecklistEntry, 'code' | 'lineNo'>[],
): Example[] {
  return entries.map(({ lineNo, code }) => ({ lineNo, text: code }));
}

function getSkippedLineWarnings({
  collector,
}: ListDocument): (string | null)[] {
  return [
    describeLines(
      'Lines that start with # are comments and won’t be checked. If one is an item, put its first value in quotation marks.',
      collector.skippedLines.filter(
        ({ reason, text }) =>
          reason === SKIP_REASONS.comment && CODE_COMMENT.test(text),
      ),
    ),
    describeLines(
      'Lines above the headings won’t be checked. If one is an item, move it below the headings.',
      collector.skippedLines.filter(
        ({ reason, text }) =>
          reason === SKIP_REASONS.title && CODE_TITLE.test(text),
      ),
    ),
  ];
}

/** Finds the few entries that read as words among codes that do not. */
function findTextEntries(
  entries: readonly ChecklistEntry[],
  sample: readonly ChecklistEntry[],
): ChecklistEntry[] {
  const textEntries = sample.filter(({ code }) => TEXT_CODE.test(code));
  return textEntries.length <= Math.min(MAX_TEXT_CODE_COUNT, entries.length / 2)
    ? textEntries
    : textEntries.filter(({ code }) => isTotalLabel(code));
}

function getCodeWarnings(
  { collector: { entries } }: ListDocument,
  sample: readonly ChecklistEntry[],
): (string | null)[] {
  return [
    describeLines(
      'A title, heading or total may have been read as a code. If so, delete its line or turn on “First line is a heading”.',
      toExamples(findTextEntries(entries, sample)),
    ),
    describeLines(
      'A spreadsheet may have changed some codes. Compare one with its label; if they differ, format the column as Text and enter the codes again.',
      toExamples(
        sample.filter(({ code }) => REFORMATTED_CODE.test(code)).slice(0, 1),
      ),
    ),
    isLineNumberSequence(sample.map(({ code }) => code))
      ? 'The codes are 1, 2 and so on, like line numbers. Check that the right column is used for the code.'
      : null,
  ];
}

function findEntriesWithSeparator({
  text,
  collector,
}: ListDocument): ChecklistEntry[] {
  return TABLE_SEPARATORS.filter(separator => text.includes(separator))
    .map(separator =>
      collector.entries.filter(({ code }) => code.includes(separator)),
    )
    .reduce(
      (most, entries) => (entries.length > most.length ? entries : most),
      [],
    );
}

function getSerialColumnWarnings(
  list: ListDocument,
  sample: readonly ChecklistEntry[],
): (string | null)[] {
  const { table, header } = list.layout;
  const entriesWithSeparator = findEntriesWithSeparator(list);
  if (table === null) {
    // A separator inside quotes is deliberate.
    const entry = entriesWithSeparator.find(({ code, lineNo }) =>
      list.lines[lineNo - 1]?.trim().startsWith(code),
    );
    return [
      describeLines(
        'This file seems to have columns, but each whole line is read as one code. If the code is only part of the line, choose its column.',
        toExamples(entry ? [entry] : []),
      ),
      describeLines(
        'This file seems to have columns lined up with spaces, but each whole line is read as one code. Save it as CSV to choose a column.',
        toExamples(
          sample.filter(({ code }) => ALIGNED_COLUMNS.test(code)).slice(0, 1),
        ),
      ),
    ];
  }
  const headings = header?.headings ?? [];
  return [
    describeLines(
      'A cell may hold several codes, but is read as one. Put each code in its own row.',
      toExamples(entriesWithSeparator),
    ),
    headings.some(isQuantityHeading) &&
    !isSerialHeading(headings[table.columns.code] ?? '')
      ? 'This file has a quantity column, but a serial number check expects each code once. To count units, import it under Quantity Check.'
      : null,
  ];
}

function getQuantityWarnings(
  { layout, totalRow, collector }: ListDocument,
  sample: readonly ChecklistEntry[],
): (string | null)[] {
  const statedUnitCount = totalRow?.unitCount ?? collector.unitCount;
  const numericEntries = sample.filter(({ description = '' }) =>
    /^\d[\d.,]*(?:[,;\t]|$)/.test(description),
  );
  return [
    describeLines(
      'The quantities of a repeated code were added together.',
      toExamples(collector.mergedLines),
    ),
    describeLines(
      'The third column holds numbers too. The second is read as the quantity; choose another column if that is wrong.',
      toExamples(layout.table === null ? numericEntries.slice(0, 1) : []),
    ),
    statedUnitCount === collector.unitCount || collector.unitCount === 0
      ? null
      : `The total row says ${formatNumber(statedUnitCount)}, but the entries add up to ${formatNumber(collector.unitCount)}. Check that the list is complete.`,
  ];
}

/** Returns at most one warning for each way in which an accepted list may differ from what its author meant. */
export function getWarnings(list: ListDocument, mode: Mode): string[] {
  const { entries } = list.collector;
  const sample = [
    ...entries.slice(0, SAMPLE_SIZE),
    ...entries.slice(Math.max(SAMPLE_SIZE, entries.length - SAMPLE_SIZE)),
  ];
  return [
    list.hasEncodingErrors
      ? 'Some characters could not be read, probably because the file is not UTF-8. Choose the encoding that shows them correctly.'
      : null,
    ...(mode === 'serial'
      ? getSerialColumnWarnings(list, sample)
      : getQuantityWarnings(list, sample)),
    ...getCodeWarnings(list, sample),
    ...getSkippedLineWarnings(list),
  ].filter(warning => warning !== null);
}
