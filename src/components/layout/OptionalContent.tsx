import { Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '../../services/ServicesContext';

/** Renders nothing while `children` load, or after they have thrown. */
export function OptionalContent({ children }: PropsWithChildren): ReactNode {
  const { errors } = useServices();
  return (
    <ErrorBoundary fallback={null} onError={(error) => errors.reportError(error)}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
