import type { ReactElement } from 'react';

import type { LoadedValue } from '@app/hooks/useLoadedValue';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface PendingStateProps {
  loaded: LoadedValue<unknown>;
  loadingLabel: string;
}

/** Stands in for a value that is still loading or that failed to load. */
export function PendingState({
  loaded,
  loadingLabel,
}: PendingStateProps): ReactElement {
  return loaded.error ? (
    <ErrorState error={loaded.error} onRetry={loaded.reloadValue} />
  ) : (
    <LoadingState label={loadingLabel} />
  );
}
