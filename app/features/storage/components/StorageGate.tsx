import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { LoadingState } from '@app/components/LoadingState';
import { ScrollContent } from '@app/components/ScrollContent';
import { showToast } from '@app/components/ToastHost';
import { useIsAppActive } from '@app/hooks/useIsAppActive';
import { useOnChange } from '@app/hooks/useOnChange';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { saveChanges } from '../operations';
import { launchApp } from '../thunks';

const LAUNCH_ERRORS = {
  read_failed: {
    title: 'Could not open your data',
    message:
      'Your lists and checks are still on this phone, and nothing was changed. Tap Retry. If that does not help, restart the phone.',
  },
  newer_format: {
    title: 'Update Tallydock',
    message:
      'Your data was saved by a newer version of Tallydock. Install that version to open it. Nothing was changed.',
  },
};

/** Loads the stored data before it shows `children`, and reports and retries failed writes. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(state => state.storage.launchStatus);
  const failedWriteCount = useAppSelector(
    state => state.storage.failedWriteCount,
  );

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);
  useOnChange(failedWriteCount, () => showToast('error', 'Could not save'));
  useOnChange(useIsAppActive(), () => dispatch(saveChanges()));

  if (launchStatus === 'ready') {
    return children;
  }
  if (launchStatus === 'loading') {
    return <LoadingState label="Opening your data…" />;
  }
  return (
    <ScrollContent>
      <ErrorState
        error={LAUNCH_ERRORS[launchStatus]}
        onRetry={() => dispatch(launchApp())}
      />
    </ScrollContent>
  );
}
