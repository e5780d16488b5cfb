import { type ReactElement, useCallback } from 'react';

import { PendingState } from '@app/components/PendingState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { Checklist } from '@app/data/checklist';
import { useLoadedValue } from '@app/hooks/useLoadedValue';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { ListEditor } from '../components/editor/ListEditor';
import { selectChecklistById } from '../slice';
import { loadEditorText } from '../thunks';

function SavedListEditor({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const dispatch = useAppDispatch();
  const loadedText = useLoadedValue(
    useCallback(
      () => dispatch(loadEditorText(checklist.id)),
      [dispatch, checklist.id],
    ),
  );
  if (loadedText.value === null) {
    return (
      <ScreenLayout title="Edit List">
        <PendingState loaded={loadedText} loadingLabel="Loading the list…" />
      </ScreenLayout>
    );
  }
  return (
    <ListEditor
      mode={checklist.mode}
      checklist={checklist}
      initialText={loadedText.value}
    />
  );
}

export function ListEditorScreen({
  route,
}: ScreenProps<'ListEditor'>): ReactElement {
  const { mode, checklistId } = route.params;
  const checklist = useAppSelector(state =>
    checklistId === null ? undefined : selectChecklistById(state, checklistId),
  );
  return checklist ? (
    <SavedListEditor checklist={checklist} />
  ) : (
    <ListEditor mode={mode} checklist={undefined} initialText="" />
  );
}
