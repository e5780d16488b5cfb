import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';

const RENDER_ERROR = {
  title: 'This screen stopped working',
  message:
    'Your lists and scans are not affected. Tap Retry to go back to the home screen.',
};

export function RenderErrorFallback({
  resetErrorBoundary,
}: Pick<FallbackProps, 'resetErrorBoundary'>): ReactElement {
  return (
    <ScrollContent>
      <ErrorState error={RENDER_ERROR} onRetry={resetErrorBoundary} />
    </ScrollContent>
  );
}

/** Replaces `children` that throw while rendering. Retry mounts them again. */
export function RenderErrorBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}
