import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Checklist } from '@app/data/checklist';
import { formatCount } from '@app/data/formatting';
import type { Session } from '@app/data/session';
import { selectSessions } from '@app/features/history/slice';
import { useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { deleteChecklist, loadEditorText, shareChecklistText } from '../thunks';

interface ChecklistActions {
  editChecklist(checklist: Checklist): void;
  confirmChecklistDeletion(checklist: Checklist, onDeleted?: () => void): void;
  showChecklistMenu(checklist: Checklist, onDeleted?: () => void): void;
}

function formatDeletionMessage(
  checklist: Checklist,
  sessions: Session[],
): string {
  if (sessions.length === 0) {
    return `“${checklist.name}” has no checks, so nothing else is deleted. You cannot undo this.`;
  }
  const progressText = sessions.some(
    session => session.status === 'in_progress',
  )
    ? ' That includes the check in progress.'
    : '';
  return `“${checklist.name}” is deleted together with its ${formatCount(sessions.length, 'check')} in History.${progressText} You cannot undo this.`;
}

export function useChecklistActions(): ChecklistActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, showActionMenu, showDialog } = useOverlays();
  const sessions = useAppSelector(selectSessions);

  function editChecklist({ id, mode }: Checklist): void {
    navigation.navigate('ListEditor', { mode, checklistId: id });
  }

  function exportChecklist({ id, name }: Checklist): void {
    runTask('Preparing the file…', async () => {
      const text = await dispatch(loadEditorText(id));
      await dispatch(shareChecklistText({ name, text }));
    });
  }

  function confirmChecklistDeletion(
    checklist: Checklist,
    onDeleted?: () => void,
  ): void {
    showDialog({
      title: 'Delete this list?',
      message: formatDeletionMessage(
        checklist,
        sessions.filter(session => session.checklistId === checklist.id),
      ),
      buttons: [
        { label: 'Cancel', variant: 'neutral' },
        {
          label: 'Delete list',
          variant: 'destructive',
          onPress: () =>
            runTask('Deleting…', async () => {
              await dispatch(deleteChecklist(checklist.id));
              onDeleted?.();
            }),
        },
      ],
    });
  }

  function showChecklistMenu(
    checklist: Checklist,
    onDeleted?: () => void,
  ): void {
    showActionMenu({
      title: checklist.name,
      actions: [
        {
          label: 'Edit list',
          icon: 'pencil',
          onSelect: () => editChecklist(checklist),
        },
        {
          label: 'Export as text file',
          icon: 'export-variant',
          onSelect: () => exportChecklist(checklist),
        },
        {
          label: 'Delete list',
          icon: 'trash-can-outline',
          isDestructive: true,
          onSelect: () => confirmChecklistDeletion(checklist, onDeleted),
        },
      ],
    });
  }

  return { editChecklist, confirmChecklistDeletion, showChecklistMenu };
}
