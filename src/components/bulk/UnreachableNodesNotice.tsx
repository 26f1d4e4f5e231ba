import { useTranslation } from 'react-i18next';
import { markCode, Notice } from '../ui';

/** Renders nothing if `addresses` is empty. */
export function UnreachableNodesNotice({
  addresses,
}: {
  addresses: readonly string[];
}) {
  const { t } = useTranslation('bulk');
  if (addresses.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('unreachable.title', { count: addresses.length })}
      message={t('unreachable.message', {
        addresses: addresses.map(markCode).join(', '),
      })}
    />
  );
}
