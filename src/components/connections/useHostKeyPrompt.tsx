import FingerprintIcon from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import type { Connection } from '../../lib/connection/Connection';
import { getSshAddress } from '../../lib/connectionList/connectionForm';
import type { ErrorInfo } from '../../lib/errors';
import { markBold, useConfirm } from '../ui';
import { Fingerprint } from './Fingerprint';

export function isHostKeyError({ code }: ErrorInfo): boolean {
  return (
    code === 'transport.unknownHostKey' || code === 'transport.changedHostKey'
  );
}

/** The returned function resolves with the fingerprint in `error` if the user trusts it. */
export function useHostKeyPrompt() {
  const { t } = useTranslation('connections');
  const confirm = useConfirm();

  const confirmFirstKey = (address: string, fingerprint: string) =>
    confirm({
      icon: FingerprintIcon,
      title: t('hostKey.unknownTitle'),
      message: t('hostKey.unknownMessage', { address }),
      confirmLabel: t('hostKey.trust'),
      content: (
        <Fingerprint label={t('hostKey.fingerprint')} value={fingerprint} />
      ),
    });

  const confirmReplacement = (
    address: string,
    fingerprint: string,
    trustedFingerprint: string,
  ) =>
    confirm({
      icon: ShieldAlert,
      isDestructive: true,
      title: t('hostKey.changedTitle'),
      message: t('hostKey.changedMessage', { address }),
      confirmLabel: t('hostKey.replace'),
      typedConfirmation: { acceptedTexts: [t('hostKey.replaceWord')] },
      content: (
        <>
          <Fingerprint
            label={t('hostKey.trustedFingerprint')}
            value={trustedFingerprint}
          />
          <Fingerprint
            label={t('hostKey.newFingerprint')}
            value={fingerprint}
          />
        </>
      ),
    });

  return async (connection: Connection, error: ErrorInfo) => {
    const { sshHost = '', sshPort, sshHostKeyFingerprint } = connection;
    const address = markBold(getSshAddress(sshHost, sshPort));
    const fingerprint = String(error.params?.fingerprint);
    const isTrusted = sshHostKeyFingerprint
      ? await confirmReplacement(address, fingerprint, sshHostKeyFingerprint)
      : await confirmFirstKey(address, fingerprint);
    return isTrusted ? fingerprint : undefined;
  };
}
