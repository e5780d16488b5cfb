import { useOverlays } from '@app/components/overlays/useOverlays';
import { formatDayAndTime, toMidSentenceDate } from '@app/data/dates';
import { formatCount } from '@app/data/formatting';
import { useAppDispatch } from '@app/redux/hooks';

import {
  discardRestorePlan,
  pickBackup,
  restoreBackup,
  type RestorePlan,
  shareBackup,
} from '../backupThunks';

interface BackupActions {
  startBackup(): void;
  startRestore(): void;
}

function formatItemCounts(
  checklistCount: number,
  sessionCount: number,
): string {
  return `${formatCount(checklistCount, 'list')} and ${formatCount(sessionCount, 'check')}`;
}

function formatRestorePlan(plan: RestorePlan): string {
  const createdText = toMidSentenceDate(formatDayAndTime(plan.createdAt));
  const hasExistingItems =
    plan.existingChecklistCount + plan.existingSessionCount > 0;
  return [
    `The backup from ${createdText} adds ${formatItemCounts(plan.newChecklistCount, plan.newSessionCount)}. Everything on this phone is kept.`,
    hasExistingItems &&
      `${formatItemCounts(plan.existingChecklistCount, plan.existingSessionCount)} are already here, and are not added again.`,
    ...plan.notices,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function useBackupActions(): BackupActions {
  const dispatch = useAppDispatch();
  const { runTask, showDialog, showMessage } = useOverlays();

  function startBackup(): void {
    runTask('Writing the backup…', async onProgress => {
      const { skippedCount } = await dispatch(shareBackup(onProgress));
      if (skippedCount > 0) {
        showMessage(
          'Some data was left out',
          `${formatCount(skippedCount, 'list or check is', 'lists or checks are')} damaged and not in the backup. Everything else is in it.`,
        );
      }
    });
  }

  function applyRestorePlan(plan: RestorePlan): void {
    runTask('Restoring…', async onProgress => {
      await dispatch(restoreBackup(plan, onProgress));
      showMessage(
        'Backup restored',
        `${formatItemCounts(plan.newChecklistCount, plan.newSessionCount)} were added.`,
      );
    });
  }

  function confirmRestorePlan(plan: RestorePlan): void {
    const discardPlan = (): void => {
      dispatch(discardRestorePlan(plan));
    };
    if (plan.newChecklistCount + plan.newSessionCount === 0) {
      discardPlan();
      showMessage(
        'Nothing to restore',
        [
          'This backup has no lists or checks to add to this phone.',
          ...plan.notices,
        ].join('\n\n'),
      );
      return;
    }
    showDialog({
      title: 'Restore this backup?',
      message: formatRestorePlan(plan),
      buttons: [
        { label: 'Cancel', variant: 'neutral', onPress: discardPlan },
        { label: 'Restore', onPress: () => applyRestorePlan(plan) },
      ],
      onDismiss: discardPlan,
    });
  }

  function startRestore(): void {
    runTask('Checking the backup…', async onProgress => {
      const plan = await dispatch(pickBackup(onProgress));
      if (plan) {
        confirmRestorePlan(plan);
      }
    });
  }

  return { startBackup, startRestore };
}
