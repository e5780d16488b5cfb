import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { ErrorState } from '@app/components/ErrorState';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScanRow } from '@app/data/scanning/rows';
import type { Session } from '@app/data/session';
import { useSessionActions } from '@app/features/history/hooks/useSessionActions';
import { selectSessionInProgress } from '@app/features/history/slice';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { usePalette } from '@app/hooks/usePalette';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { METRICS } from '@app/theme';

import { FinishDialog } from '../components/FinishDialog';
import { QuantityKeypad } from '../components/QuantityKeypad';
import { ScanCounters } from '../components/ScanCounters';
import { ScanList } from '../components/ScanList';
import { ScannerButtons } from '../components/ScannerButtons';
import { ScannerEntryBar } from '../components/ScannerEntryBar';
import { ScannerInputPanel } from '../components/ScannerInputPanel';
import { ScanTabs } from '../components/ScanTabs';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { setScanQuantity } from '../scanThunks';
import { reloadSession } from '../sessionThunks';

const SESSION_ERRORS = {
  damaged: {
    title: 'This check is damaged',
    message:
      'Part of it can no longer be read, so it cannot give a reliable result. Delete it and check the shipment again.',
  },
  read_failed: {
    title: 'Could not open this check',
    message:
      'Its scans are still on this phone. Tap Retry. If that does not help, restart the phone.',
  },
};

// Each child subscribes to what it shows, so a scan does not render this component.
function ActiveScanner({ session }: { session: Session }): ReactElement {
  const { mode, checklistSnapshotName } = session;
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isTyping, setIsTyping] = useState(false);
  const [keypadRow, setKeypadRow] = useState<ScanRow | null>(null);
  const [isFinishDialogOpen, setIsFinishDialogOpen] = useState(false);
  useKeepAwake();

  function closeKeypad(): void {
    setKeypadRow(null);
    setIsTyping(false);
  }

  return (
    <ScreenLayout
      title={checklistSnapshotName}
      hasHeader={false}
      footer={<ScannerButtons onFinish={() => setIsFinishDialogOpen(true)} />}
    >
      <ScannerInputPanel
        title={checklistSnapshotName}
        isCollapsed={isKeyboardVisible}
        isTyping={isTyping}
      />
      {!isKeyboardVisible && (
        <>
          <ScanCounters mode={mode} />
          <ScanTabs />
        </>
      )}
      <View style={[styles.list, { borderColor: palette.separator }]}>
        <ScanList mode={mode} onEditQuantity={setKeypadRow} />
      </View>
      <View style={isKeyboardVisible && styles.aboveKeyboard}>
        <ScannerEntryBar
          isKeyboardVisible={isKeyboardVisible}
          onTypingChange={setIsTyping}
        />
      </View>
      {keypadRow && (
        <QuantityKeypad
          row={keypadRow}
          onTypingChange={setIsTyping}
          onCancel={closeKeypad}
          onSubmit={quantity => {
            dispatch(setScanQuantity(keypadRow.index, quantity));
            closeKeypad();
          }}
        />
      )}
      {isFinishDialogOpen && (
        <FinishDialog
          mode={mode}
          onClose={() => setIsFinishDialogOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

interface UnreadableSessionProps {
  session: Session;
  status: keyof typeof SESSION_ERRORS;
}

function UnreadableSession({
  session,
  status,
}: UnreadableSessionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask } = useOverlays();
  const { confirmSessionDeletion } = useSessionActions();
  return (
    <ScreenLayout title={session.checklistSnapshotName}>
      <ScrollContent>
        <ErrorState
          error={SESSION_ERRORS[status]}
          onRetry={() =>
            runTask('Opening the check…', () => dispatch(reloadSession()))
          }
        >
          <ActionButton
            label="Delete this check"
            variant="neutral"
            onPress={() => confirmSessionDeletion(session, navigation.goBack)}
          />
        </ErrorState>
      </ScrollContent>
    </ScreenLayout>
  );
}

export function ScannerScreen(): ReactElement | null {
  const session = useAppSelector(selectSessionInProgress);
  const status = useAppSelector(state => state.scanner.status);
  // The session is absent between Finish and the screen's removal.
  if (!session || status === 'idle') {
    return null;
  }
  return status === 'ready' ? (
    <ActiveScanner session={session} />
  ) : (
    <UnreadableSession session={session} status={status} />
  );
}

const styles = StyleSheet.create({
  list: { borderBottomWidth: StyleSheet.hairlineWidth, flex: 1 },
  aboveKeyboard: { paddingBottom: METRICS.gap },
});
