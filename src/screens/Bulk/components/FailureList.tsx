import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  KeyName,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components/ui';
import type { KeyJobReport } from '../../../lib/bulk/runKeyJob';
import { describeError } from '../../../lib/describeError';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

/** The keys that the server refused, each with its reply. */
export function FailureList({ report }: { report: KeyJobReport }) {
  const { t } = useTranslation('bulk');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { failures, counts } = report;
  if (failures.length === 0) return null;
  const hasHiddenRows = failures.length > rowCount;

  return (
    <>
      <SectionLabel title={t('job.failures')} />
      <RowGroup>
        {failures.slice(0, rowCount).map(({ key, error }) => (
          <ListRow
            key={key}
            title={<KeyName name={key} />}
            subtitle={
              <Text selectable variant="caption" color="dangerText">
                {error.detail ?? describeError(error).message}
              </Text>
            }
          />
        ))}
        {hasHiddenRows && (
          <Button
            variant="link"
            label={t('job.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
      {!hasHiddenRows && counts.failed > failures.length && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('count.more', { count: counts.failed - failures.length })}
        </Text>
      )}
    </>
  );
}
