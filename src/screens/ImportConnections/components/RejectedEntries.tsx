import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import type { RejectedEntry } from '../../../lib/connectionList/import/ImportSource';
import { describeError } from '../../../lib/describeError';

const MAX_LISTED_COUNT = 10;

/** Names the connections that cannot be imported, each with its cause. */
export function RejectedEntries({ entries }: { entries: RejectedEntry[] }) {
  const { t } = useTranslation('connections');
  const lines = entries.slice(0, MAX_LISTED_COUNT).map(({ label, error }) =>
    t('import.rejectedEntry', {
      label:
        typeof label === 'number'
          ? t('import.line', { number: label })
          : label || t('import.unnamed'),
      cause: describeError(error).message,
    }),
  );
  if (entries.length > lines.length) {
    lines.push(
      t('import.rejectedMore', { count: entries.length - lines.length }),
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('import.rejected', { count: entries.length })}
      message={lines.join('\n')}
    />
  );
}
