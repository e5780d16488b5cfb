import type { ReactElement } from 'react';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { useOverlays } from '@app/components/overlays/useOverlays';
import type { Mode } from '@app/data/checklist';
import { resetToResults, useAppNavigation } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { finishSession } from '../sessionThunks';
import { formatFinishMessage } from './scanMessages';

interface FinishDialogProps {
  mode: Mode;
  onClose(): void;
}

/** Follows the totals, because a keyboard scanner keeps scanning while it is open. */
export function FinishDialog({
  mode,
  onClose,
}: FinishDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask } = useOverlays();
  const totals = useAppSelector(state => state.scanner.totals);

  function finishAndOpenResults(): void {
    runTask('Saving the result…', async () => {
      resetToResults(navigation, await dispatch(finishSession()));
    });
  }

  return (
    <ConfirmDialog
      title="Finish this check?"
      message={formatFinishMessage(mode, totals)}
      buttons={[
        { label: 'Keep scanning', variant: 'neutral' },
        { label: 'Finish check', onPress: finishAndOpenResults },
      ]}
      onClose={onClose}
    />
  );
}
