import { useTranslation } from 'react-i18next';
import { formatSize } from '../../lib/format';
import type { DocumentValue } from '../../lib/values/DocumentValue';
import { MAX_LOADED_BYTE_COUNT } from '../../lib/values/stringLimits';
import { Notice } from '../ui';

interface PartialNoticeProps {
  value: DocumentValue;
  onLoadFull?: () => unknown;
  isLoading?: boolean;
}

export function PartialNotice({
  value,
  onLoadFull,
  isLoading,
}: PartialNoticeProps) {
  const { t } = useTranslation('value');
  const total = formatSize(value.totalByteCount);
  if (isLoading) return <Notice title={t('partial.loading', { total })} />;

  const isTooLarge = value.totalByteCount > MAX_LOADED_BYTE_COUNT;
  const limit = formatSize(MAX_LOADED_BYTE_COUNT);
  return (
    <Notice
      tone="warning"
      title={t('partial.title', {
        shown: formatSize(value.bytes.length),
        total,
      })}
      message={isTooLarge ? t('partial.tooLarge', { limit }) : undefined}
      action={
        onLoadFull && !isTooLarge
          ? { label: t('partial.loadFull'), onPress: onLoadFull }
          : undefined
      }
    />
  );
}
