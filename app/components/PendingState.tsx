import type { ReactElement } from 'react';

import type { LoadedValue } from '@app/hooks/useLoadedValue';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { ScrollContent } from './ScrollContent';

interface PendingStateProps {
  loaded: LoadedValue<unknown>;
  loadingLabel: string;
}

/** Fills the screen for a value that is still loading or that failed to load. */
export function PendingState({
  loaded,
  loadingLabel,
}: PendingStateProps): ReactElement {
  return loaded.error ? (
    <ScrollContent>
      <ErrorState error={loaded.error} onRetry={loaded.reloadValue} />
    </ScrollContent>
  ) : (
    <LoadingState label={loadingLabel} />
  );
}
