import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Session } from '@app/data/session';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

import { deleteSession } from '../thunks';

interface SessionActions {
  /** Opens Results for a finished session, and the Scanner for one in progress. */
  openSession(session: Session): void;
  confirmSessionDeletion(session: Session, onDeleted?: () => void): void;
}

export function useSessionActions(): SessionActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showDialog } = useOverlays();

  function openSession(session: Session): void {
    if (session.status === 'finished') {
      navigation.navigate('Results', { sessionId: session.id });
    } else {
      navigation.navigate('Scanner');
    }
  }

  function confirmSessionDeletion(
    session: Session,
    onDeleted?: () => void,
  ): void {
    const deletedData =
      session.status === 'finished' ? 'result and its scans' : 'scans so far';
    showDialog({
      title: 'Delete this check?',
      message: `The check of “${session.checklistSnapshotName}” is deleted with its ${deletedData}. The list stays. You cannot undo this.`,
      buttons: [
        { label: 'Cancel', variant: 'neutral' },
        {
          label: 'Delete check',
          variant: 'destructive',
          onPress: () =>
            runTask('Deleting…', async () => {
              await dispatch(deleteSession(session.id));
              onDeleted?.();
            }),
        },
      ],
    });
  }

  return { openSession, confirmSessionDeletion };
}
