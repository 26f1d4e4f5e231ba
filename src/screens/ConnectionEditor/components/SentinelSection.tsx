import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import { MARK_ICONS } from '../../../components/connections/ConnectionListRow';
import { dataInputProps } from '../../../components/ui';
import { DEFAULT_SENTINEL_PORT } from '../../../lib/connection/Connection';
import { OptionSection } from './OptionSection';

export function SentinelSection() {
  const { t } = useTranslation('connections');
  const { sentinelEnabled } = useFormValues();
  return (
    <OptionSection
      name="sentinelEnabled"
      icon={MARK_ICONS.sentinel}
      description={t(
        sentinelEnabled ? 'editor.sentinelOn' : 'editor.sentinelOff',
      )}
    >
      <ConnectionField
        name="sentinelAddresses"
        isData
        multiline
        hint={t('editor.sentinelAddressesHint', {
          port: DEFAULT_SENTINEL_PORT,
        })}
        inputStyle={styles.addresses}
      />
      <ConnectionField name="sentinelPrimaryName" isData />
      <ConnectionField
        name="sentinelUsername"
        {...dataInputProps}
        placeholder={t('editor.optional')}
      />
      <ConnectionField
        name="sentinelPassword"
        isSecret
        placeholder={t('editor.optional')}
        hint={t('editor.sentinelCredentialsHint')}
      />
    </OptionSection>
  );
}

const styles = StyleSheet.create({ addresses: { minHeight: 88 } });
