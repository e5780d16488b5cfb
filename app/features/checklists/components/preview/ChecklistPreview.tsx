import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { ListSection } from '@app/components/ListSection';
import { NoticeRow } from '@app/components/NoticeRow';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { PendingState } from '@app/components/PendingState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SummaryTile, SummaryTileGrid } from '@app/components/SummaryTile';
import { TextButton } from '@app/components/TextButton';
import { showToast } from '@app/components/ToastHost';
import type { Mode } from '@app/data/checklist';
import { formatCount, MODE_NAMES } from '@app/data/formatting';
import { parseChecklist } from '@app/data/lists/parseChecklist';
import type { ParsedChecklist } from '@app/data/lists/parseResult';
import { useLoadedValue } from '@app/hooks/useLoadedValue';

import type { ChecklistNameField } from '../../hooks/useChecklistName';
import { useParseOptions } from '../../hooks/useParseOptions';
import { ChecklistNameSection } from '../ChecklistNameSection';
import { PreviewList } from './PreviewList';
import {
  type EncodingChoice,
  type ParseOverrides,
  ReadingOptionsSection,
} from './ReadingOptionsSection';

export interface ConfirmedPreview {
  name: string;
  parsed: ParsedChecklist;
  /** Whether the operator changed the columns or the heading switch. */
  hasOverrides: boolean;
}

interface ChecklistPreviewProps {
  mode: Mode;
  nameField: ChecklistNameField;
  encodingChoice?: EncodingChoice;
  cancelLabel: string;
  footer?: ReactElement;
  /** Memoize it. The text is read and parsed again when it changes. */
  getText(): string;
  onCancel(): void;
  onSave(preview: ConfirmedPreview): Promise<void>;
}

/** Import Preview, for a picked file and for the editor's text. */
export function ChecklistPreview({
  mode,
  nameField,
  encodingChoice,
  cancelLabel,
  footer,
  getText,
  onCancel,
  onSave,
}: ChecklistPreviewProps): ReactElement {
  const { runTask, showDialog, showMessage } = useOverlays();
  const options = useParseOptions(mode);
  const [overrides, setOverrides] = useState<ParseOverrides>({});
  const loaded = useLoadedValue(
    useCallback(
      () => parseChecklist(getText(), { ...options, ...overrides }),
      [getText, options, overrides],
    ),
  );

  function confirmAndSave(parsed: ParsedChecklist): void {
    if (parsed.error !== null) {
      showMessage('This list cannot be saved', parsed.error);
      return;
    }
    const name = nameField.validateName();
    if (name === null) {
      showToast('error', 'The list needs a name');
      return;
    }
    const hasOverrides = Object.keys(overrides).length > 0;
    const savePreview = (): void =>
      runTask('Saving the list…', () => onSave({ name, parsed, hasOverrides }));
    const rejectedLineCount = parsed.rejectedLines.length;
    if (rejectedLineCount === 0) {
      savePreview();
      return;
    }
    showDialog({
      title: `Save without ${formatCount(rejectedLineCount, 'rejected line')}?`,
      message:
        'Items on a rejected line are not checked, so a shipment can pass without them.',
      buttons: [
        { label: 'Go back', variant: 'neutral' },
        { label: 'Save anyway', onPress: savePreview },
      ],
    });
  }

  function renderContent(parsed: ParsedChecklist): ReactElement {
    if (parsed.isRefused) {
      return (
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title="This list cannot be used"
            message={parsed.error ?? undefined}
          />
        </ScrollContent>
      );
    }
    return (
      <PreviewList
        mode={mode}
        parsed={parsed}
        header={
          <View>
            <ChecklistNameSection field={nameField} />
            <SummaryTileGrid>
              <SummaryTile
                icon="check-circle"
                tone="success"
                label="Entries"
                count={parsed.entries.length}
              />
              <SummaryTile
                icon="alert-circle"
                tone="error"
                label="Rejected lines"
                count={parsed.rejectedLines.length}
              />
            </SummaryTileGrid>
            {parsed.error !== null && (
              <ListSection>
                <NoticeRow tone="error" text={parsed.error} />
                {mode === 'quantity' &&
                  parsed.availableColumns.length === 0 && (
                    <NoticeRow
                      text={`If these are serial numbers, go back and choose ${MODE_NAMES.serial}.`}
                    />
                  )}
              </ListSection>
            )}
          </View>
        }
        readingOptions={
          <ReadingOptionsSection
            mode={mode}
            parsed={parsed}
            overrides={overrides}
            encodingChoice={encodingChoice}
            onChangeOverrides={setOverrides}
          />
        }
      />
    );
  }

  const { value: parsedChecklist, isLoading } = loaded;
  const saveButton =
    parsedChecklist && !parsedChecklist.isRefused ? (
      <TextButton
        label="Save"
        variant="headline"
        onPress={() => confirmAndSave(parsedChecklist)}
      />
    ) : undefined;
  return (
    <ScreenLayout
      title="Import Preview"
      headerLeft={<TextButton label={cancelLabel} onPress={onCancel} />}
      headerRight={
        isLoading && parsedChecklist ? (
          <ActivityIndicator accessibilityLabel="Reading the list…" />
        ) : (
          saveButton
        )
      }
      footer={footer}
    >
      {parsedChecklist ? (
        renderContent(parsedChecklist)
      ) : (
        <PendingState loaded={loaded} loadingLabel="Reading the list…" />
      )}
    </ScreenLayout>
  );
}
