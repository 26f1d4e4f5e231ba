import SearchX from 'lucide-react-native/icons/search-x';
import { describeError } from '../../lib/describeError';
import { type ErrorInfo, isDenial } from '../../lib/errors';
import { EmptyState, ErrorState, ScreenScrollView, SkeletonRows } from '../ui';

/** Reading again cannot help, and a Retry button would seem to retry the job. */
const MISSING_CODES: readonly ErrorInfo['code'][] = [
  'queues.jobMissing',
  'streams.groupMissing',
];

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
  if (error && MISSING_CODES.includes(error.code)) {
    const { message } = describeError(error);
    return <EmptyState icon={SearchX} title={errorTitle} message={message} />;
  }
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
