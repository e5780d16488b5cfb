import { type ReactElement, useMemo, useState } from 'react';

import {
  GroupedList,
  type GroupedListSection,
} from '@app/components/GroupedList';
import { ListRow } from '@app/components/ListRow';
import { NoticeRow } from '@app/components/NoticeRow';
import { TextButton } from '@app/components/TextButton';
import type { ChecklistEntry, Mode } from '@app/data/checklist';
import { formatNumber } from '@app/data/formatting';
import type {
  ParsedChecklist,
  ReportedLine,
} from '@app/data/lists/parseResult';
import { truncateMiddle } from '@app/data/truncateMiddle';

import { EntryRow } from '../EntryRow';

/** A collapsed section shows this many rows, so that the sections below it stay visible. */
const COLLAPSED_ROW_COUNT = 3;
const MAX_LINE_TEXT_LENGTH = 90;

/** A string is a warning. */
type PreviewRow = ChecklistEntry | ReportedLine | string;
type CollapsibleKey = 'rejected' | 'warnings' | 'skipped';

interface PreviewListProps {
  mode: Mode;
  parsed: ParsedChecklist;
  header: ReactElement;
  /** Shown between the problems and the entries. */
  readingOptions: ReactElement;
}

/** The rejected lines, warnings, skipped lines and entries of a parsed list. */
export function PreviewList({
  mode,
  parsed,
  header,
  readingOptions,
}: PreviewListProps): ReactElement {
  const [expandedKey, setExpandedKey] = useState<CollapsibleKey | null>(null);

  const sections = useMemo(() => {
    function createCollapsibleSection(
      key: CollapsibleKey,
      title: string,
      rows: PreviewRow[],
    ): GroupedListSection<PreviewRow> {
      const isExpanded = key === expandedKey;
      return {
        key,
        title,
        rows: isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT),
        titleAction: rows.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            variant="label"
            label={
              isExpanded
                ? 'Show fewer'
                : `Show all ${formatNumber(rows.length)}`
            }
            onPress={() => setExpandedKey(isExpanded ? null : key)}
          />
        ),
      };
    }
    return [
      createCollapsibleSection('rejected', 'Rejected', parsed.rejectedLines),
      createCollapsibleSection('warnings', 'Worth a look', parsed.warnings),
      { key: 'options', rows: [], content: readingOptions },
      createCollapsibleSection('skipped', 'Skipped', parsed.skippedLines),
      { key: 'entries', title: 'Entries', rows: parsed.entries },
    ];
  }, [parsed, expandedKey, readingOptions]);

  function renderRow(
    row: PreviewRow,
    _index: number,
    sectionKey: string,
  ): ReactElement {
    if (typeof row === 'string') {
      return <NoticeRow text={row} />;
    }
    if ('code' in row) {
      return <EntryRow entry={row} mode={mode} />;
    }
    return (
      <ListRow
        accessible
        title={truncateMiddle(row.text, MAX_LINE_TEXT_LENGTH)}
        titleVariant="code"
        subtitle={`Line ${row.lineNo}: ${row.reason}`}
        subtitleColor={sectionKey === 'rejected' ? 'error' : 'secondaryText'}
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      header={header}
      getRowKey={row => (typeof row === 'string' ? row : String(row.lineNo))}
      renderRow={renderRow}
    />
  );
}
