import { type ReactElement, useState } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { StatusBadge } from '@app/components/StatusBadge';
import { TextFieldRow } from '@app/components/TextFieldRow';
import type { Checklist } from '@app/data/checklist';
import { MAX_NAME_LENGTH } from '@app/data/limits';
import { useSessionActions } from '@app/features/history/hooks/useSessionActions';
import { selectSessions } from '@app/features/history/slice';
import { useSessionLauncher } from '@app/features/scanner/hooks/useSessionLauncher';
import { startSession } from '@app/features/scanner/sessionThunks';
import { selectSettings } from '@app/features/settings/slice';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { type ScreenProps, useAppNavigation } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { ChecklistSummary } from '../components/ChecklistSummary';
import { useChecklistActions } from '../hooks/useChecklistActions';
import { selectChecklistById } from '../slice';

function SessionStart({ checklist }: { checklist: Checklist }): ReactElement {
  const checklistId = checklist.id;
  const isKeyboardVisible = useIsKeyboardVisible();
  const navigation = useAppNavigation();
  const launchSession = useSessionLauncher();
  const { editChecklist, showChecklistMenu } = useChecklistActions();
  const { openSession } = useSessionActions();
  const lastSession = useAppSelector(selectSessions).find(
    session => session.checklistId === checklistId,
  );
  const [reference, setReference] = useState('');
  const [checkedBy, setCheckedBy] = useState(
    useAppSelector(selectSettings).checkedBy,
  );

  function startScanning(): void {
    launchSession(
      startSession({
        checklistId,
        reference: reference.trim(),
        checkedBy: checkedBy.trim(),
      }),
    );
  }

  return (
    <ScreenLayout
      title="New check"
      headerRight={
        <IconButton
          icon="dots-horizontal-circle-outline"
          label="More actions"
          onPress={() => showChecklistMenu(checklist, navigation.goBack)}
        />
      }
      footer={
        <ActionButton
          label="Start scanning"
          icon="barcode-scan"
          onPress={startScanning}
        />
      }
    >
      <ScrollContent>
        {/* Hidden while typing, so that both fields fit above the keyboard. */}
        {!isKeyboardVisible && <ChecklistSummary checklist={checklist} />}
        <ListSection title="For the report (optional)">
          <TextFieldRow
            label="Reference"
            placeholder="Order or truck"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            value={reference}
            onChangeText={setReference}
          />
          <TextFieldRow
            label="Checked by"
            placeholder="Name or initials"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            value={checkedBy}
            onChangeText={setCheckedBy}
          />
        </ListSection>
        <ListSection title="List">
          <ListRow
            title="View entries"
            onPress={() => navigation.navigate('ListEntries', { checklistId })}
          />
          <ListRow title="Edit list" onPress={() => editChecklist(checklist)} />
          {lastSession && (
            <ListRow
              title="Last check"
              trailing={
                <StatusBadge status={lastSession.verdict ?? 'in_progress'} />
              }
              onPress={() => openSession(lastSession)}
            />
          )}
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}

export function SessionStartScreen({
  route,
}: ScreenProps<'SessionStart'>): ReactElement | null {
  const checklist = useAppSelector(state =>
    selectChecklistById(state, route.params.checklistId),
  );
  // The checklist is absent between its deletion and the screen's removal.
  return checklist ? <SessionStart checklist={checklist} /> : null;
}
