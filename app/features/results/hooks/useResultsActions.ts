import { useOverlays } from '@app/components/overlays/useOverlays';
import { formatNumber } from '@app/data/formatting';
import type { FinishedSession } from '@app/data/session';
import { useSessionActions } from '@app/features/history/hooks/useSessionActions';
import { useSessionLauncher } from '@app/features/scanner/hooks/useSessionLauncher';
import { startRecount } from '@app/features/scanner/sessionThunks';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

import { type ReportKind, shareReport } from '../thunks';

interface ResultsActions {
  confirmRecount(): void;
  editNote(): void;
  showShareMenu(): void;
  showMoreMenu(): void;
}

export function formatRecountLabel({
  mode,
  categoryCounts,
}: FinishedSession): string {
  const lineCount =
    categoryCounts.missing + categoryCounts.short + categoryCounts.over;
  if (lineCount === 0) {
    return 'Recheck the flagged scans';
  }
  if (mode === 'serial') {
    return lineCount === 1
      ? 'Recount the missing item'
      : `Recount the ${formatNumber(lineCount)} missing items`;
  }
  return lineCount === 1
    ? 'Recount the line that differs'
    : `Recount the ${formatNumber(lineCount)} lines that differ`;
}

export function useResultsActions(session: FinishedSession): ResultsActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showActionMenu, showDialog } = useOverlays();
  const { confirmSessionDeletion } = useSessionActions();
  const launchSession = useSessionLauncher();

  function confirmRecount(): void {
    showDialog({
      title: 'Start a recount?',
      message:
        'Lines that were right are carried over, and the others start at zero. Flagged scans stay under Problems until you undo them. This result is kept.',
      buttons: [
        { label: 'Cancel', variant: 'neutral' },
        {
          label: 'Start recount',
          onPress: () => launchSession(startRecount(session.id)),
        },
      ],
    });
  }

  function editNote(): void {
    navigation.navigate('SessionNote', { sessionId: session.id });
  }

  function startSharing(kind: ReportKind): void {
    runTask('Preparing the file…', () =>
      dispatch(shareReport(session.id, kind)),
    );
  }

  function showShareMenu(): void {
    showActionMenu({
      title: 'Share report',
      actions: [
        {
          label: 'Full report (CSV)',
          icon: 'file-table-outline',
          onSelect: () => startSharing('csv'),
        },
        {
          label: 'Summary (text)',
          icon: 'text-box-outline',
          onSelect: () => startSharing('text'),
        },
      ],
    });
  }

  function showMoreMenu(): void {
    showActionMenu({
      title: session.checklistSnapshotName,
      actions: [
        session.verdict === 'fail' && {
          label: formatRecountLabel(session),
          icon: 'refresh',
          onSelect: confirmRecount,
        },
        {
          label: session.note === '' ? 'Add a note' : 'Edit note',
          icon: 'note-edit-outline',
          onSelect: editNote,
        },
        {
          label: 'Share scan log',
          icon: 'format-list-bulleted',
          onSelect: () => startSharing('scan_log'),
        },
        {
          label: 'Delete check',
          icon: 'trash-can-outline',
          isDestructive: true,
          onSelect: () => confirmSessionDeletion(session, navigation.goBack),
        },
      ],
    });
  }

  return { confirmRecount, editNote, showShareMenu, showMoreMenu };
}
