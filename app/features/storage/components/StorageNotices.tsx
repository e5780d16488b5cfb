import type { ReactElement } from 'react';

import { ListSection } from '@app/components/ListSection';
import { NoticeRow } from '@app/components/NoticeRow';
import { formatCount } from '@app/data/formatting';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { retryUnsavedWrites } from '../thunks';

/** Reports unsaved changes and damaged headers. Renders nothing when storage is healthy. */
export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { hasUnsavedChanges, damagedHeaderCount } = useAppSelector(
    state => state.storage,
  );
  if (!hasUnsavedChanges && damagedHeaderCount === 0) {
    return null;
  }
  return (
    <ListSection>
      {hasUnsavedChanges && (
        <NoticeRow
          tone="error"
          text="Your latest changes are not saved. Free up space on this phone, then tap here to retry."
          onPress={() => dispatch(retryUnsavedWrites())}
        />
      )}
      {damagedHeaderCount > 0 && (
        <NoticeRow
          text={`${formatCount(damagedHeaderCount, 'saved list or check is', 'saved lists or checks are')} damaged and cannot be shown. If you have a backup, restore it in Settings.`}
        />
      )}
    </ListSection>
  );
}
