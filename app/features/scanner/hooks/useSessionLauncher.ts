import { useOverlays } from '@app/components/overlays/useOverlays';
import { selectSessionInProgress } from '@app/features/history/slice';
import { resetToScanner, useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/types';

type StartThunk = AppThunk<Promise<void>>;

/**
 * Returns a function that dispatches `startThunk` and opens the Scanner.
 * If a session is in progress, it first asks whether to resume or discard that one.
 */
export function useSessionLauncher(): (startThunk: StartThunk) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showDialog } = useOverlays();
  const sessionInProgress = useAppSelector(selectSessionInProgress);

  function startAndOpenScanner(startThunk: StartThunk): void {
    runTask('Starting the check…', async () => {
      await dispatch(startThunk);
      resetToScanner(navigation);
    });
  }

  return startThunk => {
    if (!sessionInProgress) {
      startAndOpenScanner(startThunk);
      return;
    }
    showDialog({
      title: 'Another check is in progress',
      message: `“${sessionInProgress.checklistSnapshotName}” is not finished. Discarding it deletes its scans.`,
      buttons: [
        {
          label: 'Resume that check',
          onPress: () => resetToScanner(navigation),
        },
        {
          label: 'Discard it and start',
          variant: 'destructive',
          onPress: () => startAndOpenScanner(startThunk),
        },
        { label: 'Cancel', variant: 'neutral' },
      ],
    });
  };
}
