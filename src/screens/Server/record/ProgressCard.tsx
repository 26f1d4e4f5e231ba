import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ProgressBar, Stat } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../theme';

interface ProgressCardProps {
  count: number;
  /** What `count` counts. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onStop: () => void;
}

export function ProgressCard({
  count,
  label,
  fraction,
  onStop,
}: ProgressCardProps) {
  const { t } = useTranslation('record');
  return (
    <Card style={styles.card}>
      <Stat value={formatCount(count)} label={label} />
      <ProgressBar label={label} progress={fraction} />
      <Button variant="secondary" label={t('stop')} onPress={onStop} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
