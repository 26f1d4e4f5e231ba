import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, SheetLayout } from '../../../components/ui';
import type { PrimaryOutcomes } from '../../../lib/server/flushDatabase';

interface FlushFailureSheetProps {
  dbIndex: number;
  outcomes: PrimaryOutcomes<unknown>;
  onClose: () => void;
}

function getTitleKey({ results, failures }: PrimaryOutcomes<unknown>) {
  if (results.length > 0) return 'flush.partialTitle';
  const mayHaveRun = failures.some(
    ({ error }) => error.code === 'connection.outcomeUnknown',
  );
  return mayHaveRun ? 'flush.unknownTitle' : 'flush.failedTitle';
}

/** The result of a flush that at least one primary did not confirm. */
export function FlushFailureSheet({
  dbIndex,
  outcomes,
  onClose,
}: FlushFailureSheetProps) {
  const { t } = useTranslation(['server', 'common']);
  const { primaryCount, results, failures } = outcomes;
  const partialMessage = t('flush.partialMessage', {
    flushedCount: results.length,
    count: primaryCount,
  });
  return (
    <SheetLayout
      icon={TriangleAlert}
      tone="danger"
      title={t(getTitleKey(outcomes), { dbIndex })}
      message={results.length > 0 ? partialMessage : undefined}
      buttons={
        <Button
          variant="secondary"
          label={t('common:close')}
          onPress={onClose}
        />
      }
    >
      {failures.map(({ address, error }) => (
        <ErrorNotice
          key={address}
          title={
            primaryCount > 1 && error.params?.address !== address
              ? address
              : undefined
          }
          error={error}
        />
      ))}
    </SheetLayout>
  );
}
