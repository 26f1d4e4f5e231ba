import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import { MARK_ICONS } from '../../../components/connections/ConnectionListRow';
import { Fingerprint } from '../../../components/connections/Fingerprint';
import { PrivateKeyFields } from '../../../components/connections/PemField';
import { dataInputProps, SegmentedControl } from '../../../components/ui';
import {
  type ConnectionFormValues,
  getTrustedFingerprint,
} from '../../../lib/connectionList/connectionForm';
import { FieldRow } from './FieldRow';
import { OptionSection } from './OptionSection';

export function SshSection({ expandHosts }: { expandHosts: () => void }) {
  const { t } = useTranslation('connections');
  const form = useForm<ConnectionFormValues>();
  const values = useFormValues();
  const user = values.sshUser.trim();
  const host = values.sshHost.trim();
  const fingerprint = getTrustedFingerprint(values);

  return (
    <OptionSection
      name="sshEnabled"
      icon={MARK_ICONS.ssh}
      description={
        values.sshEnabled && user && host
          ? `${user}@${host}`
          : t('editor.sshOff')
      }
    >
      <FieldRow numberFieldName="sshPort">
        <ConnectionField
          name="sshHost"
          isData
          inputMode="url"
          onBlur={expandHosts}
        />
      </FieldRow>
      <ConnectionField name="sshUser" {...dataInputProps} />
      <SegmentedControl
        options={[
          { value: 'password', label: t('editor.sshAuthPassword') },
          { value: 'key', label: t('editor.sshAuthKey') },
        ]}
        value={values.sshAuth}
        onChange={(sshAuth) => form.change('sshAuth', sshAuth)}
      />
      {values.sshAuth === 'key' ? (
        <PrivateKeyFields name="sshPrivateKey" />
      ) : (
        <ConnectionField name="sshPassword" isSecret />
      )}
      {fingerprint && (
        <Fingerprint label={t('editor.trustedHostKey')} value={fingerprint} />
      )}
    </OptionSection>
  );
}
