import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import { MARK_ICONS } from '../../../components/connections/ConnectionListRow';
import {
  PemField,
  PrivateKeyFields,
} from '../../../components/connections/PemField';
import {
  Button,
  CARD_PADDING,
  FormSwitchRow,
  Notice,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { OptionSection } from './OptionSection';

export function TlsSection() {
  const { t } = useTranslation('connections');
  const { tls, tlsVerify, tlsCa, tlsClientCertificate, missingFiles } =
    useFormValues();
  const [isCaAdded, setIsCaAdded] = useState(tlsCa !== '');
  const [isIdentityAdded, setIsIdentityAdded] = useState(
    tlsClientCertificate !== '',
  );
  const hasCa = isCaAdded || !!missingFiles?.tlsCa;
  const hasIdentity = isIdentityAdded || !!missingFiles?.tlsClientCertificate;
  const isUnverified = tls && !tlsVerify;
  const verification = tlsVerify ? 'editor.tlsVerifyOn' : 'editor.tlsVerifyOff';

  return (
    <OptionSection
      name="tls"
      icon={MARK_ICONS[isUnverified ? 'tlsUnverified' : 'tls']}
      description={t(tls ? verification : 'editor.tlsOff')}
    >
      <ConnectionField
        name="tlsServerName"
        isData
        inputMode="url"
        placeholder={t('editor.serverNamePlaceholder')}
      />
      <View style={styles.switchRow}>
        <FormSwitchRow name="tlsVerify" label={t('fields.tlsVerify')} />
      </View>
      {isUnverified && (
        <Notice tone="warning" message={t('editor.tlsUnverifiedWarning')} />
      )}
      {hasCa && <PemField name="tlsCa" hint={t('editor.caHint')} />}
      {hasIdentity && (
        <>
          <PemField name="tlsClientCertificate" />
          <PrivateKeyFields name="tlsClientKey" />
        </>
      )}
      {!(hasCa && hasIdentity) && (
        <View style={styles.addButtons}>
          {!hasCa && (
            <Button
              variant="link"
              icon={Plus}
              label={t('fields.tlsCa')}
              accessibilityLabel={t('editor.addCa')}
              onPress={() => setIsCaAdded(true)}
            />
          )}
          {!hasIdentity && (
            <Button
              variant="link"
              icon={Plus}
              label={t('fields.tlsClientCertificate')}
              accessibilityLabel={t('editor.addClientCertificate')}
              onPress={() => setIsIdentityAdded(true)}
            />
          )}
        </View>
      )}
    </OptionSection>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -CARD_PADDING, marginVertical: -spacing.xs },
  addButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
