import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { useDiscardGuard } from '@app/components/overlays/useDiscardGuard';
import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Checklist, Mode } from '@app/data/checklist';
import { formatEditorText } from '@app/data/lists/formatChecklist';
import { parseChecklist } from '@app/data/lists/parseChecklist';
import { splitIntoPages } from '@app/data/textPages';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

import { useChecklistName } from '../../hooks/useChecklistName';
import { useParseOptions } from '../../hooks/useParseOptions';
import { saveChecklist, shareChecklistText } from '../../thunks';
import {
  ChecklistPreview,
  type ConfirmedPreview,
} from '../preview/ChecklistPreview';
import { AddByScanning } from './AddByScanning';
import { EditorForm } from './EditorForm';

interface ListEditorProps {
  mode: Mode;
  /** `undefined` for a new checklist. */
  checklist: Checklist | undefined;
  initialText: string;
}

/** Owns the draft, and shows it as a form, behind the camera or as a preview. */
export function ListEditor({
  mode,
  checklist,
  initialText,
}: ListEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showMessage } = useOverlays();
  const options = useParseOptions(mode);
  const initialName = checklist?.name ?? '';
  const nameField = useChecklistName(initialName);
  const [view, setView] = useState<'form' | 'camera' | 'preview'>('form');
  const [pages, setPages] = useState(() => splitIntoPages(initialText));
  const text = useMemo(() => pages.join('\n'), [pages]);
  const getText = useCallback(() => text, [text]);
  const setText = useCallback(
    (nextText: string) => setPages(splitIntoPages(nextText)),
    [],
  );

  const showForm = (): void => setView('form');
  const leaveAfterSave = useDiscardGuard({
    hasUnsavedChanges: text !== initialText || nameField.name !== initialName,
    onBack: view === 'form' ? undefined : showForm,
  });

  async function saveDraft({
    name,
    parsed,
    hasOverrides,
  }: ConfirmedPreview): Promise<void> {
    await dispatch(
      saveChecklist({
        checklistId: checklist?.id ?? null,
        name,
        mode,
        sourceFileName: checklist?.sourceFileName ?? null,
        entries: parsed.entries,
        rejectedLineCount: parsed.rejectedLines.length,
        // Column choices are not stored, so the text must give the same entries without them.
        editorText: hasOverrides ? formatEditorText(parsed, options) : text,
      }),
    );
    leaveAfterSave();
  }

  function saveOrShowPreview(): void {
    const name = nameField.validateName();
    runTask('Saving the list…', async () => {
      if (name === null) {
        return;
      }
      const parsed = parseChecklist(text, options);
      if (
        parsed.error !== null ||
        parsed.rejectedLines.length > 0 ||
        parsed.warnings.length > 0
      ) {
        setView('preview');
      } else {
        await saveDraft({ name, parsed, hasOverrides: false });
      }
    });
  }

  function exportDraft(): void {
    if (text.trim() === '') {
      showMessage('Nothing to export', 'Type or scan at least one code first.');
      return;
    }
    runTask('Preparing the file…', () =>
      dispatch(
        shareChecklistText({ name: nameField.name.trim() || 'List', text }),
      ),
    );
  }

  switch (view) {
    case 'camera':
      return (
        <AddByScanning
          mode={mode}
          initialText={text}
          onChangeText={setText}
          onDone={showForm}
        />
      );
    case 'preview':
      return (
        <ChecklistPreview
          mode={mode}
          nameField={nameField}
          cancelLabel="Back"
          footer={
            <ActionButton
              label="Back to editing"
              icon="pencil-outline"
              variant="tinted"
              onPress={showForm}
            />
          }
          getText={getText}
          onCancel={showForm}
          onSave={saveDraft}
        />
      );
    case 'form':
      return (
        <EditorForm
          title={checklist ? 'Edit List' : 'New List'}
          mode={mode}
          nameField={nameField}
          pages={pages}
          onChangePages={setPages}
          onAddByScanning={() => setView('camera')}
          onExport={exportDraft}
          onCancel={navigation.goBack}
          onSave={saveOrShowPreview}
        />
      );
  }
}
