import type { ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import type { ActionMenuItem } from '@app/components/overlays/useActionMenu';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { SwitchRow } from '@app/components/SwitchRow';
import type { Mode } from '@app/data/checklist';
import type {
  ColumnSelection,
  ParseOptions,
  TextEncoding,
} from '@app/data/lists/parseOptions';
import type { ParsedChecklist } from '@app/data/lists/parseResult';
import { truncateMiddle } from '@app/data/truncateMiddle';

const MAX_LABEL_LENGTH = 20;
const ENCODINGS: { encoding: TextEncoding; label: string }[] = [
  { encoding: 'utf-8', label: 'UTF-8' },
  { encoding: 'windows-1252', label: 'Western' },
  { encoding: 'windows-1250', label: 'Central European' },
  { encoding: 'windows-1251', label: 'Cyrillic' },
];
const COLUMN_TITLES: Record<keyof ColumnSelection, string> = {
  code: 'Code column',
  quantity: 'Quantity column',
  description: 'Description column',
};
const FIRST_COLUMN_ONLY: ColumnSelection = {
  code: 0,
  quantity: null,
  description: null,
};

/** What the operator chose in place of the parser's automatic choices. */
export type ParseOverrides = Pick<ParseOptions, 'hasHeaderRow' | 'columns'>;

export interface EncodingChoice {
  encoding: TextEncoding;
  onChange(encoding: TextEncoding): void;
}

interface ReadingOptionsSectionProps {
  mode: Mode;
  parsed: ParsedChecklist;
  overrides: ParseOverrides;
  /** Absent for typed text, which has no encoding. */
  encodingChoice?: EncodingChoice;
  onChangeOverrides(overrides: ParseOverrides): void;
}

/** Names the columns, heading row and encoding in use, and lets the operator change them. */
export function ReadingOptionsSection({
  mode,
  parsed,
  overrides,
  encodingChoice,
  onChangeOverrides,
}: ReadingOptionsSectionProps): ReactElement {
  const { showActionMenu } = useOverlays();
  const { availableColumns, columns } = parsed;

  function formatColumnName(index: number): string {
    return truncateMiddle(
      availableColumns[index]?.heading || `Column ${index + 1}`,
      MAX_LABEL_LENGTH,
    );
  }

  function showColumnMenu(role: keyof ColumnSelection): void {
    const selectColumn = (index: number | null): void =>
      onChangeOverrides({
        ...overrides,
        columns: { ...(columns ?? FIRST_COLUMN_ONLY), [role]: index },
      });
    const columnActions = availableColumns.map(
      ({ sample }, index): ActionMenuItem => ({
        label: `${formatColumnName(index)}${sample && `: ${truncateMiddle(sample, MAX_LABEL_LENGTH)}`}`,
        icon: columns?.[role] === index ? 'radiobox-marked' : 'radiobox-blank',
        onSelect: () => selectColumn(index),
      }),
    );
    showActionMenu({
      title: COLUMN_TITLES[role],
      actions: [
        ...columnActions,
        role === 'description' && {
          label: 'None',
          icon: 'minus-circle-outline',
          onSelect: () => selectColumn(null),
        },
        role === 'code' &&
          overrides.columns !== undefined && {
            label: 'Choose automatically',
            icon: 'auto-fix',
            onSelect: () =>
              onChangeOverrides({ hasHeaderRow: overrides.hasHeaderRow }),
          },
      ],
    });
  }

  function renderColumnRow(
    role: keyof ColumnSelection,
    unsetText: string,
  ): ReactElement {
    const index = columns?.[role] ?? null;
    return (
      <ListRow
        title={COLUMN_TITLES[role]}
        value={index === null ? unsetText : formatColumnName(index)}
        onPress={() => showColumnMenu(role)}
      />
    );
  }

  function showEncodingMenu(choice: EncodingChoice): void {
    showActionMenu({
      title: 'Encoding',
      message: 'Choose the one in which accented letters look right.',
      actions: ENCODINGS.map(({ encoding, label }) => ({
        label,
        icon:
          encoding === choice.encoding ? 'radiobox-marked' : 'radiobox-blank',
        onSelect: () => choice.onChange(encoding),
      })),
    });
  }

  const hasColumns = availableColumns.length > 0;
  return (
    <ListSection title="How it is read">
      {hasColumns && renderColumnRow('code', 'Whole line')}
      {hasColumns &&
        mode === 'quantity' &&
        renderColumnRow('quantity', 'Choose one')}
      {hasColumns && columns !== null && renderColumnRow('description', 'None')}
      <SwitchRow
        title="First line is a heading"
        isOn={overrides.hasHeaderRow ?? parsed.hasHeaderRow}
        onChange={hasHeaderRow => onChangeOverrides({ hasHeaderRow })}
      />
      {encodingChoice && (
        <ListRow
          title="Encoding"
          value={
            ENCODINGS.find(
              ({ encoding }) => encoding === encodingChoice.encoding,
            )?.label
          }
          onPress={() => showEncodingMenu(encodingChoice)}
        />
      )}
    </ListSection>
  );
}
