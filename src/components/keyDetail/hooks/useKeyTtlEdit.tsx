import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDuration } from '../../../lib/format';
import { setKeyTtl } from '../../../lib/keys/setKeyTtl';
import { getRemainingSeconds, type TtlSeconds } from '../../../lib/keys/ttl';
import { markCode, showErrorToast, useSheet } from '../../ui';
import { useChangeToast } from '../../write/useChangeToast';
import { useWrite } from '../../write/useWrite';
import { TtlSheet } from '../TtlSheet';

/** The returned function asks for a TTL and sets it. */
export function useKeyTtlEdit(keyName: ByteString, expiresAt?: number | null) {
  const { t } = useTranslation('keyDetail');
  const showSheet = useSheet();
  const { submitWrite } = useWrite();
  const showChangeToast = useChangeToast();

  return async () => {
    const name = markCode(formatName(keyName));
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
    const request = {
      title: t('ttl.confirmTitle'),
      message: t(`ttl.${change}.confirmMessage`, params),
      confirmLabel: t(ttlSeconds === null ? 'ttl.remove' : 'ttl.submit'),
    };
    const outcome = await submitWrite(request, (writer) =>
      setKeyTtl(writer, keyName, ttlSeconds),
    );
    if (outcome.error) showErrorToast(outcome.error);
    if ('result' in outcome) {
      showChangeToast(outcome.change, {
        message: t(`ttl.${change}.done`, params),
      });
    }
  };
}
