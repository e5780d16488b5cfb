import type { PropsWithChildren, ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: { title: string; message: string };
  onRetry(): void;
}

/** A failure with a Retry button. `children` are further buttons. */
export function ErrorState({
  error,
  onRetry,
  children,
}: PropsWithChildren<ErrorStateProps>): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={error.title}
      message={error.message}
    >
      <ActionButton label="Retry" icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
