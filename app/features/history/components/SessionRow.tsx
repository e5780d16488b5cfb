import { memo, type ReactElement } from 'react';

import { ModeTile } from '@app/components/ModeTile';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { StatusBadge } from '@app/components/StatusBadge';
import { SwipeToDeleteRow } from '@app/components/SwipeToDeleteRow';
import type { Session } from '@app/data/session';

import { useSessionActions } from '../hooks/useSessionActions';

interface SessionRowProps {
  session: Session;
  subtitle: string;
}

function SessionRowView({ session, subtitle }: SessionRowProps): ReactElement {
  const { showActionMenu } = useOverlays();
  const { openSession, confirmSessionDeletion } = useSessionActions();
  const confirmDeletion = (): void => confirmSessionDeletion(session);

  return (
    <SwipeToDeleteRow
      title={session.checklistSnapshotName}
      subtitle={subtitle}
      leading={<ModeTile mode={session.mode} />}
      trailing={<StatusBadge status={session.verdict ?? 'in_progress'} />}
      onPress={() => openSession(session)}
      onLongPress={() =>
        showActionMenu({
          title: session.checklistSnapshotName,
          actions: [
            {
              label: 'Delete check',
              icon: 'trash-can-outline',
              isDestructive: true,
              onSelect: confirmDeletion,
            },
          ],
        })
      }
      onDelete={confirmDeletion}
    />
  );
}

/** Memoized, so that the progress of a search does not render it again. */
export const SessionRow = memo(SessionRowView);
