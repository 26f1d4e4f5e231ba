import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatDuration } from '../../../lib/format';
import { setKeyTtl } from '../../../lib/keys/setKeyTtl';
import { getRemainingSeconds, type TtlSeconds } from '../../../lib/keys/ttl';
import { markCode, showErrorToast, showToast, useSheet } from '../../ui';
import { TtlSheet } from '../TtlSheet';

/** The returned function asks for a TTL and sets it. */
export function useKeyTtlEdit(keyName: ByteString, expiresAt?: number | null) {
  const { t } = useTranslation('keyDetail');
  const session = useSession();
  const showSheet = useSheet();
  const { confirmWrite } = useWriteGuard();

  return async () => {
    const name = markCode(toPreviewText(keyName));
    // A field that shows 0 would mean no expiry.
    const initialSeconds = expiresAt
      ? Math.max(1, getRemainingSeconds(expiresAt, Date.now()))
      : null;
    const ttlSeconds = await showSheet<TtlSeconds>((close) => (
      <TtlSheet
        message={name}
        initialSeconds={initialSeconds}
        onClose={close}
      />
    ));
    if (ttlSeconds === undefined) return;

    const change = ttlSeconds === null ? 'persist' : 'expire';
    const params = { name, duration: formatDuration(ttlSeconds ?? 0) };
    const isConfirmed = await confirmWrite({
      title: t('ttl.confirmTitle'),
      message: t(`ttl.${change}.confirmMessage`, params),
      confirmLabel: t('ttl.submit'),
    });
    if (!isConfirmed) return;

    try {
      await setKeyTtl(session.main, keyName, ttlSeconds);
      showToast({ message: t(`ttl.${change}.done`, params) });
    } catch (error) {
      showErrorToast(error);
    }
    session.keyChanges.emit({ kind: 'written', keys: [keyName] });
  };
}
