import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { ConnectionFormValues } from '../../lib/connectionList/connectionForm';
import { Text } from '../ui';

/** Explains the wait while a submit decrypts a key. */
export function KeyCheckProgress() {
  const { t } = useTranslation('connections');
  const { submitting, values } = useFormState<ConnectionFormValues>({
    subscription: { submitting: true, values: true },
  });
  const hasPassphrase = values.sshPassphrase || values.tlsClientKeyPassphrase;
  if (!submitting || !hasPassphrase) return null;
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color="secondaryText"
      align="center"
    >
      {t('editor.unlocking')}
    </Text>
  );
}
