import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, CARD_PADDING, Text } from '../../../components/ui';
import type { AclUser } from '../../../lib/access/aclUsers';
import { spacing } from '../../../theme';
import { listPermissions } from './describeAccess';

export function UserRow({ user }: { user: AclUser }) {
  const { t } = useTranslation('access');
  const { name, isCurrent, signIn, rules } = user;
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        {isCurrent && <Badge label={t('users.current')} color="accentText" />}
        {signIn !== 'password' && (
          <Badge
            label={t(`users.signIn.${signIn}`)}
            color={signIn === 'open' ? 'dangerText' : 'secondaryText'}
          />
        )}
      </View>
      {listPermissions(user).map((paragraph, index) => (
        <Text key={index} variant="label" weight="regular">
          {paragraph}
        </Text>
      ))}
      <Text selectable variant="dataSmall" color="secondaryText">
        {rules}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: CARD_PADDING },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
