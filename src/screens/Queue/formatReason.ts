import { t } from 'i18next';
import type { FailureReason } from '../../lib/bullmq/failures';
import { toPreviewText } from '../../lib/bytes/escapedText';
import { formatSize } from '../../lib/format';

export function formatReason({ text, byteCount }: FailureReason): string {
  if (byteCount === 0) return t('queues:reasons.none');
  if (text === '') {
    return t('queues:reasons.large', { size: formatSize(byteCount) });
  }
  return (
    toPreviewText(text, text.length) + (byteCount > text.length ? '…' : '')
  );
}
