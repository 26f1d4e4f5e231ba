import Puzzle from 'lucide-react-native/icons/puzzle';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { type ErrorInfo, isDenial } from '../../lib/errors';
import { Button, EmptyState, ErrorState, markCode } from '../ui';

interface MissingKeyStateProps {
  keyName: ByteString;
  onClose: () => void;
}

export function MissingKeyState({ keyName, onClose }: MissingKeyStateProps) {
  const { t } = useTranslation(['keyDetail', 'common']);
  return (
    <EmptyState
      icon={SearchX}
      title={t('missing.title')}
      message={t('missing.message', { name: markCode(formatName(keyName)) })}
    >
      <Button label={t('common:close')} onPress={onClose} />
    </EmptyState>
  );
}

interface KeyErrorStateProps {
  error: ErrorInfo;
  /** The key's metadata loaded and is shown above. */
  isInline?: boolean;
  onRetry: () => Promise<void>;
}

export function KeyErrorState({
  error,
  isInline,
  onRetry,
}: KeyErrorStateProps) {
  const { t } = useTranslation('keyDetail');
  const isDenied = isDenial(error);
  return (
    <ErrorState
      error={error}
      isDenied={isDenied}
      title={t(isInline ? 'loadFailed.value' : 'loadFailed.key')}
      isInline={isInline}
      onRetry={error.code === 'connection.replyTooLarge' ? undefined : onRetry}
    />
  );
}

export function ModuleTypeState({ type }: { type: string }) {
  const { t } = useTranslation('keyDetail');
  return (
    <EmptyState
      icon={Puzzle}
      title={t('moduleType.title')}
      message={t('moduleType.message', { type: markCode(type) })}
      isInline
    />
  );
}
