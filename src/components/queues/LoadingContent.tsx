import { type ErrorInfo, isDenial } from '../../lib/errors';
import { ErrorState, ScreenScrollView, SkeletonRows } from '../ui';

interface LoadingContentProps {
  error?: ErrorInfo;
  errorTitle: string;
  onRetry: () => Promise<void>;
}

/** The body of a screen whose first read is under way or has failed. */
export function LoadingContent({
  error,
  errorTitle,
  onRetry,
}: LoadingContentProps) {
  return error ? (
    <ErrorState
      error={error}
      title={errorTitle}
      isDenied={isDenial(error)}
      onRetry={onRetry}
    />
  ) : (
    <ScreenScrollView>
      <SkeletonRows />
    </ScreenScrollView>
  );
}
