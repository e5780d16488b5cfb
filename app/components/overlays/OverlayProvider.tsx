import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toOperatorError } from '@app/data/toOperatorError';
import { useIsKeyboardVisible } from '@app/hooks/useIsKeyboardVisible';
import { waitForPaint } from '@app/hooks/waitForPaint';

import { ConfirmDialog, type DialogContent } from '../ConfirmDialog';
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
  const [modalCount, setModalCount] = useState(0);
  const isTaskRunning = useRef(false);
  const { isMenuVisible, showActionMenu } = useActionMenu();

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);

  const showMessage = useCallback(
    (title: string, message: string) =>
      setDialog({ title, message, buttons: [{ label: 'OK' }] }),
    [],
  );

  const runTask = useCallback<Overlays['runTask']>(
    async (label, task) => {
      if (isTaskRunning.current) {
        return;
      }
      isTaskRunning.current = true;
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
    () => ({
      showDialog: setDialog,
      showMessage,
      showActionMenu,
      registerModal,
      runTask,
    }),
    [showMessage, showActionMenu, registerModal, runTask],
  );

  const isScreenBlocked = modalCount > 0 || progress !== null;
  const isOverlayVisible = isScreenBlocked || isMenuVisible;
  // Only an on-screen keyboard is dismissed: a keyboard scanner's field must keep its focus.
  const shouldDismissKeyboard = useIsKeyboardVisible() && isOverlayVisible;
  useEffect(() => {
    if (shouldDismissKeyboard) {
      Keyboard.dismiss();
    }
  }, [shouldDismissKeyboard]);

  return (
    <OverlaysContext value={overlays}>
      <OverlayVisibilityContext value={isOverlayVisible}>
        <View
          collapsable={false}
          accessibilityElementsHidden={isScreenBlocked}
          importantForAccessibility={
            isScreenBlocked ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </OverlayVisibilityContext>
      {progress && <ProgressOverlay {...progress} />}
      {dialog && <ConfirmDialog {...dialog} onClose={() => setDialog(null)} />}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
