import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { ConnectionFormValues } from '../../lib/connectionList/connectionForm';
import { Text, useAnnouncement } from '../ui';

/** Explains the wait while a submit decrypts a key. */
export function KeyCheckProgress() {
  const { t } = useTranslation('connections');
  const { submitting, values } = useFormState<ConnectionFormValues>({
    subscription: { submitting: true, values: true },
  });
  const hasPassphrase = values.sshPassphrase || values.tlsClientKeyPassphrase;
  const message =
    submitting && hasPassphrase ? t('editor.unlocking') : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {message}
    </Text>
  );
}
