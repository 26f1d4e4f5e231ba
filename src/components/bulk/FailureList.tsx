import type { KeyFailure } from '../../lib/bulk/KeyOutcomeCounter';
import { describeError } from '../../lib/describeError';
import { KeyName, ListRow, Text } from '../ui';
import { PagedRowGroup } from './PagedRowGroup';

interface FailureListProps {
  title: string;
  failures: readonly KeyFailure[];
  totalCount: number;
}

/** Keys that a job did not handle, each with the server's reply or the reason. */
export function FailureList({ failures, ...props }: FailureListProps) {
  return (
    <PagedRowGroup
      {...props}
      items={failures}
      renderRow={({ key, error }, index) => (
        <ListRow
          key={index}
          title={<KeyName name={key} />}
          subtitle={
            <Text selectable variant="caption" color="dangerText">
              {error.detail ?? describeError(error).message}
            </Text>
          }
        />
      )}
    />
  );
}
