import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormValues } from '../../../components/connections/ConnectionForm';
import {
  CARD_PADDING,
  FormSwitchRow,
  type IconComponent,
} from '../../../components/ui';
import { spacing } from '../../../theme';

interface OptionSectionProps {
  name: 'tls' | 'sshEnabled' | 'sentinelEnabled';
  icon: IconComponent;
  description: string;
  children: ReactNode;
}

/** A switch that shows its fields while it is on. */
export function OptionSection({
  name,
  children,
  ...rowProps
}: OptionSectionProps) {
  const { t } = useTranslation('connections');
  const isEnabled = useFormValues()[name];
  return (
    <>
      <FormSwitchRow name={name} label={t(`fields.${name}`)} {...rowProps} />
      {isEnabled && <View style={styles.fields}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.md,
    padding: CARD_PADDING,
    paddingTop: spacing.xs,
  },
});
