import { Component, type ReactNode } from 'react';
import { type ErrorInfo, toErrorInfo } from '../../lib/errors';

interface ErrorBoundaryProps {
  /** `remount` renders the children again, from their initial state. */
  renderFallback: (error: ErrorInfo, remount: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error?: ErrorInfo;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(thrown: unknown): ErrorBoundaryState {
    return { error: toErrorInfo(thrown) };
  }

  override render() {
    const { error } = this.state;
    if (error === undefined) return this.props.children;
    return this.props.renderFallback(error, () =>
      this.setState({ error: undefined }),
    );
  }
}
