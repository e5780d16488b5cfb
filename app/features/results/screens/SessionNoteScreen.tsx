import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListSection } from '@app/components/ListSection';
import { useDiscardGuard } from '@app/components/overlays/useDiscardGuard';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { TextButton } from '@app/components/TextButton';
import { TextFieldRow } from '@app/components/TextFieldRow';
import { formatNumber } from '@app/data/formatting';
import { MAX_NOTE_LENGTH } from '@app/data/limits';
import { selectSessionById } from '@app/features/history/slice';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { saveSessionNote } from '../thunks';

export function SessionNoteScreen({
  navigation,
  route,
}: ScreenProps<'SessionNote'>): ReactElement {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const { runTask } = useOverlays();
  const savedNote = useAppSelector(
    state => selectSessionById(state, sessionId)?.note ?? '',
  );
  const [note, setNote] = useState(savedNote);
  const leaveAfterSave = useDiscardGuard({
    hasUnsavedChanges: note !== savedNote,
  });

  function saveNote(): void {
    runTask('Saving…', async () => {
      await dispatch(saveSessionNote(sessionId, note.trim()));
      leaveAfterSave();
    });
  }

  return (
    <ScreenLayout
      title="Note"
      headerLeft={<TextButton label="Cancel" onPress={navigation.goBack} />}
      headerRight={
        <TextButton label="Save" variant="headline" onPress={saveNote} />
      }
    >
      <ScrollContent>
        <ListSection
          footnote={`Appears in the report · ${formatNumber(note.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        >
          <TextFieldRow
            autoFocus
            multiline
            label="Note"
            isLabelVisible={false}
            placeholder="Damaged cartons, seal number, what the driver said"
            maxLength={MAX_NOTE_LENGTH}
            style={styles.input}
            value={note}
            onChangeText={setNote}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { height: 168, paddingVertical: 14, textAlignVertical: 'top' },
});
