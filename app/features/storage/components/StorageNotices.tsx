import type { ReactElement } from 'react';

import { ListSection } from '@app/components/ListSection';
import { NoticeRow } from '@app/components/NoticeRow';
import { useOverlays } from '@app/components/overlays/useOverlays';
import { formatCount } from '@app/data/formatting';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { saveChanges } from '../operations';
import { deleteDamagedItems } from '../thunks';

/** Reports unsaved changes and damaged headers. Renders nothing when storage is healthy. */
export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { runTask, showDialog } = useOverlays();
  const { hasUnsavedChanges, damagedHeaderCount } = useAppSelector(
    state => state.storage,
  );

  function confirmDamagedItemDeletion(): void {
    showDialog({
      title: 'Delete the damaged data?',
      message:
        'Everything that you can see in Tallydock is kept. If you have a backup, restore it in Settings afterwards to get the rest back.',
      buttons: [
        { label: 'Keep it', variant: 'neutral' },
        {
          label: 'Delete',
          variant: 'destructive',
          onPress: () =>
            runTask('Deleting…', () => dispatch(deleteDamagedItems())),
        },
      ],
    });
  }

  if (!hasUnsavedChanges && damagedHeaderCount === 0) {
    return null;
  }
  return (
    <ListSection>
      {hasUnsavedChanges && (
        <NoticeRow
          tone="error"
          text="Your latest changes are not saved. Free up space on this phone, then tap here to retry."
          onPress={() => dispatch(saveChanges())}
        />
      )}
      {damagedHeaderCount > 0 && (
        <NoticeRow
          text={`${formatCount(damagedHeaderCount, 'saved list or check is', 'saved lists or checks are')} damaged and cannot be shown.`}
          onPress={confirmDamagedItemDeletion}
        />
      )}
    </ListSection>
  );
}
