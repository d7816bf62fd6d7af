import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { useServices } from '@/hooks/useServices';
import { cancelDialog } from '@/store/overlayStore';

import { ErrorScreen } from './ErrorScreen';

interface RecoveryBoundaryProps {
  children: ReactNode;
}

interface ErrorCatcherProps extends RecoveryBoundaryProps {
  onError: (error: unknown) => void;
  onReset: () => void;
}

/** React catches a rendering error only in a class component. */
class ErrorCatcher extends Component<ErrorCatcherProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  retryRender = (): void => {
    // A dialog that is still requested would render, and perhaps fail, again.
    cancelDialog();
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen {...COMMON_STRINGS.screenError} onRetry={this.retryRender} />;
  }
}

/** Shows the recovery screen for a rendering error or a failed read below it. */
export function RecoveryBoundary({ children }: RecoveryBoundaryProps): ReactElement {
  const { logError } = useServices();
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorCatcher onError={logError} onReset={reset}>
          {children}
        </ErrorCatcher>
      )}
    </QueryErrorResetBoundary>
  );
}
