import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useOverlays } from './useOverlays';

interface DiscardGuardOptions {
  hasUnsavedChanges: boolean;
  /** When set, Back calls it and stays on the screen. */
  onBack?: (() => void) | undefined;
}

/**
 * Asks before Cancel, the back gesture or the Android back button discards changes.
 * Returns a function that leaves the screen without asking, for use after a save.
 */
export function useDiscardGuard({
  hasUnsavedChanges,
  onBack,
}: DiscardGuardOptions): () => void {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges || onBack !== undefined, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
    } else if (onBack) {
      onBack();
    } else {
      showDialog({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        buttons: [
          { label: 'Keep editing', variant: 'neutral' },
          { label: 'Discard', variant: 'destructive', onPress: leaveScreen },
        ],
      });
    }
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
