import KeyRound from 'lucide-react-native/icons/key-round';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { SECRET_REF_FIELDS } from '../../lib/connection/Connection';
import { listMissingSecrets } from '../../lib/connection/connectionSecrets';
import { formatConnectionAddress } from '../../lib/connectionList/address';
import type { ConnectionDraft } from '../../lib/connectionList/connectionForm';
import { validateSecrets } from '../../lib/connectionList/validateConnectionForm';
import { storeConnection } from '../../store/connectionThunks';
import { Button, ErrorNotice, FieldError, markBold, SheetLayout } from '../ui';
import { ConnectionField } from './ConnectionField';
import { ConnectionForm, useSubmitDraft } from './ConnectionForm';
import { KeyCheckProgress } from './KeyCheckProgress';
import { PemField, PrivateKeyFields } from './PemField';

interface MissingSecretsSheetProps {
  original: ConnectionDraft;
  onClose: (isSaved: boolean) => void;
}

function SheetContent({ original, onClose }: MissingSecretsSheetProps) {
  const { t } = useTranslation(['connections', 'common']);
  const dispatch = useAppDispatch();
  const submitDraft = useSubmitDraft();
  const { dirty = false, submitErrors } = useFormState();
  useUnsavedChanges(dirty);
  const { connection, secrets } = original;
  const missingFields = listMissingSecrets(connection, secrets);
  const needsIdentity = missingFields.includes('tlsClientCertificate');
  if (needsIdentity) missingFields.push('tlsClientKeyRef');
  // A certificate that came with the import has no field here.
  const certificateError = (['tlsCa', 'tlsClientCertificate'] as const)
    .filter((field) => !missingFields.includes(field))
    .map((field): unknown => submitErrors?.[field])
    .find(Boolean);

  const save = useAsyncAction(async () => {
    const draft = await submitDraft();
    if (!draft) return;
    const changes = Object.fromEntries(
      SECRET_REF_FIELDS.filter((field) => missingFields.includes(field)).map(
        (field) => [field, draft.secrets[field]],
      ),
    );
    // A certificate that is left blank is not asked for again.
    const completed = { ...draft.connection, missingFiles: undefined };
    await dispatch(storeConnection(completed, changes));
    onClose(true);
  });

  const passwordProps = { isSecret: true, onSubmit: save.run };
  return (
    <SheetLayout
      icon={KeyRound}
      title={t('secrets.title', { name: connection.name })}
      message={t('secrets.message', {
        address: markBold(formatConnectionAddress(connection)),
      })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => onClose(false)}
          />
          <Button
            label={t('secrets.connect')}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      {missingFields.includes('secretRef') && (
        <ConnectionField
          name="password"
          hint={t('secrets.passwordHint')}
          {...passwordProps}
        />
      )}
      {missingFields.includes('sentinelSecretRef') && (
        <ConnectionField name="sentinelPassword" {...passwordProps} />
      )}
      {missingFields.includes('sshSecretRef') &&
        (connection.sshAuth === 'key' ? (
          <PrivateKeyFields name="sshPrivateKey" />
        ) : (
          <ConnectionField name="sshPassword" {...passwordProps} />
        ))}
      {missingFields.includes('tlsCa') && <PemField name="tlsCa" />}
      {needsIdentity && <PemField name="tlsClientCertificate" />}
      {missingFields.includes('tlsClientKeyRef') && (
        <PrivateKeyFields name="tlsClientKey" />
      )}
      {typeof certificateError === 'string' && (
        <FieldError message={certificateError} />
      )}
      {save.error && <ErrorNotice error={save.error} />}
      <KeyCheckProgress />
    </SheetLayout>
  );
}

/** Asks for the secrets that a connection refers to and the device lacks, and stores them. */
export function MissingSecretsSheet(props: MissingSecretsSheetProps) {
  return (
    <ConnectionForm original={props.original} validate={validateSecrets}>
      <SheetContent {...props} />
    </ConnectionForm>
  );
}
