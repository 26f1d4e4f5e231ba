import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJobSlot } from '../../hooks/useJobSlot';
import { useSession } from '../../hooks/useSession';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { formatSize } from '../../lib/format';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { createKeySource } from '../../lib/keys/ValueReader';
import { fetchKeyText } from '../../lib/values/keyText';
import { Button, ErrorNotice, markCode, SheetLayout } from '../ui';
import { useShareBytes } from '../value/useShareBytes';

interface ShareKeySheetProps {
  keyName: ByteString;
  metadata: KeyMetadata;
  onClose: () => void;
}

/** Says what will be read and shared. Closing it stops the reading. */
export function ShareKeySheet({
  keyName,
  metadata,
  onClose,
}: ShareKeySheetProps) {
  const { t } = useTranslation(['value', 'common']);
  const session = useSession();
  const shareBytes = useShareBytes();
  const readSlot = useJobSlot();

  const name = formatName(keyName);
  const sharing = useAsyncAction(async () => {
    const signal = readSlot.start();
    const { connection, dbIndex } = session;
    const text = await fetchKeyText(
      createKeySource(session, keyName, session.createReader(signal)),
      metadata,
      { connection, dbIndex, nowMs: Date.now() },
    );
    if (signal.aborted) return;
    await shareBytes(name, text);
    onClose();
  });

  const { memoryBytes } = metadata;
  return (
    <SheetLayout
      icon={Share}
      title={t('shareKey.title')}
      message={t('shareKey.message', {
        name: markCode(name),
        size:
          memoryBytes === undefined
            ? t('shareKey.unknownSize')
            : t('shareKey.size', { size: formatSize(memoryBytes) }),
      })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onClose}
          />
          <Button
            label={t('shareKey.confirm')}
            isLoading={sharing.isPending}
            onPress={sharing.run}
          />
        </>
      }
    >
      {sharing.error && <ErrorNotice error={sharing.error} />}
    </SheetLayout>
  );
}
