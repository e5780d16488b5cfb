import { type ReactElement, useCallback, useState } from 'react';

import type { Mode } from '@app/data/checklist';
import {
  decodeChecklistFile,
  getDefaultChecklistName,
} from '@app/data/lists/checklistFile';
import { formatEditorText } from '@app/data/lists/formatChecklist';
import type { TextEncoding } from '@app/data/lists/parseOptions';
import { type ScreenProps, useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

import {
  type ChecklistFile,
  usePickedFile,
} from '../components/PickedFileProvider';
import {
  ChecklistPreview,
  type ConfirmedPreview,
} from '../components/preview/ChecklistPreview';
import { useChecklistName } from '../hooks/useChecklistName';
import { useParseOptions } from '../hooks/useParseOptions';
import { saveChecklist } from '../thunks';

function FilePreview({
  mode,
  file,
}: {
  mode: Mode;
  file: ChecklistFile;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const options = useParseOptions(mode);
  const nameField = useChecklistName(getDefaultChecklistName(file.fileName));
  const [encoding, setEncoding] = useState<TextEncoding>('utf-8');
  const getText = useCallback(
    () => decodeChecklistFile(file.bytes, encoding),
    [file, encoding],
  );

  async function saveImport({ name, parsed }: ConfirmedPreview): Promise<void> {
    const rejectedLineCount = parsed.rejectedLines.length;
    await dispatch(
      saveChecklist({
        checklistId: null,
        name,
        mode,
        sourceFileName: file.fileName,
        entries: parsed.entries,
        rejectedLineCount,
        editorText:
          rejectedLineCount > 0 ? formatEditorText(parsed, options) : null,
      }),
    );
    navigation.goBack();
  }

  return (
    <ChecklistPreview
      mode={mode}
      nameField={nameField}
      encodingChoice={{ encoding, onChange: setEncoding }}
      cancelLabel="Cancel"
      getText={getText}
      onCancel={navigation.goBack}
      onSave={saveImport}
    />
  );
}

export function ImportPreviewScreen({
  route,
}: ScreenProps<'ImportPreview'>): ReactElement | null {
  const { pickedFile } = usePickedFile();
  return (
    pickedFile && <FilePreview mode={route.params.mode} file={pickedFile} />
  );
}
