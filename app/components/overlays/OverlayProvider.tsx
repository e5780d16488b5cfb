import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { toOperatorError } from '@app/data/toOperatorError';
import { waitForPaint } from '@app/hooks/waitForPaint';

import {
  ConfirmDialog,
  type DialogButton,
  type DialogContent,
} from '../ConfirmDialog';
import { ProgressOverlay, type TaskProgress } from '../ProgressOverlay';
import { useActionMenu } from './useActionMenu';
import {
  type Overlays,
  OverlaysContext,
  OverlayVisibilityContext,
} from './useOverlays';

/** Hosts the dialog, the action menu and the progress overlay for all screens. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const isTaskRunning = useRef(false);
  const { isMenuVisible, showActionMenu } = useActionMenu();

  const showDialog = useCallback((content: DialogContent) => {
    Keyboard.dismiss();
    setDialog(content);
    AccessibilityInfo.announceForAccessibility(content.title);
  }, []);

  const showMessage = useCallback(
    (title: string, message: string) =>
      showDialog({ title, message, buttons: [{ label: 'OK' }] }),
    [showDialog],
  );

  const runTask = useCallback<Overlays['runTask']>(
    async (label, task) => {
      if (isTaskRunning.current) {
        return;
      }
      isTaskRunning.current = true;
      Keyboard.dismiss();
      setProgress({ label, fraction: null });
      try {
        await waitForPaint();
        await task(fraction => setProgress({ label, fraction }));
      } catch (error) {
        const { title, message } = toOperatorError(error);
        showMessage(title, message);
      } finally {
        isTaskRunning.current = false;
        setProgress(null);
      }
    },
    [showMessage],
  );

  const overlays = useMemo(
    () => ({ showDialog, showMessage, showActionMenu, runTask }),
    [showDialog, showMessage, showActionMenu, runTask],
  );

  function closeDialog(button: DialogButton | null): void {
    setDialog(null);
    if (button) {
      button.onPress?.();
    } else {
      dialog?.onDismiss?.();
    }
  }

  const isScreenBlocked = dialog !== null || progress !== null;
  return (
    <OverlaysContext value={overlays}>
      <OverlayVisibilityContext value={isScreenBlocked || isMenuVisible}>
        <View
          collapsable={false}
          importantForAccessibility={
            isScreenBlocked ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </OverlayVisibilityContext>
      {progress && <ProgressOverlay {...progress} />}
      {dialog && <ConfirmDialog {...dialog} onClose={closeDialog} />}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
