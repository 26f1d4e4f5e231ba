import { useTranslation } from 'react-i18next';
import { formatSize } from '../../lib/format';
import type { DocumentValue } from '../../lib/values/DocumentValue';
import { MAX_LOADED_BYTE_COUNT } from '../../lib/values/stringLimits';
import { Button, Notice } from '../ui';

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
  const isTooLarge = value.totalByteCount > MAX_LOADED_BYTE_COUNT;
  const limit = formatSize(MAX_LOADED_BYTE_COUNT);
  return (
    <>
      <Notice
        tone="warning"
        title={t('partial.title', {
          shown: formatSize(value.bytes.length),
          total: formatSize(value.totalByteCount),
        })}
        message={isTooLarge ? t('partial.tooLarge', { limit }) : undefined}
      />
      {onLoadFull && !isTooLarge && (
        <Button
          variant="secondary"
          size="small"
          label={t('partial.loadFull')}
          isLoading={isLoading}
          onPress={onLoadFull}
        />
      )}
    </>
  );
}
