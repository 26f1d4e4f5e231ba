import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueueOverview } from '../../components/queues/QueueOverview';
import { Card, Icon, KeyName, Text, Touchable } from '../../components/ui';
import type { QueueSummary } from '../../lib/bullmq/queueSummary';
import { describeError } from '../../lib/describeError';
import { spacing } from '../../theme';

const OTHER_STATES = ['delayed', 'waiting-children', 'completed'] as const;

export function QueueCard({ summary }: { summary: QueueSummary }) {
  const { t } = useTranslation('queues');
  const navigation = useNavigation();
  const { id, status, error } = summary;
  const otherCounts = OTHER_STATES.flatMap((state) => {
    const count = status?.counts[state];
    return count ? t('stateCount', { state: t(`states.${state}`), count }) : [];
  });

  return (
    <Touchable
      feedback="opacity"
      style={styles.target}
      onPress={() => navigation.navigate('Queue', { queue: id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <KeyName name={id} isProminent />
            {otherCounts.length > 0 && (
              <Text variant="caption" color="secondaryText">
                {otherCounts.join(' · ')}
              </Text>
            )}
          </View>
          <Icon icon={ChevronRight} size={16} color="secondaryText" />
        </View>
        {status && <QueueOverview status={status} />}
        {error && (
          <Text variant="caption" color="dangerText">
            {describeError(error).message}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
});
