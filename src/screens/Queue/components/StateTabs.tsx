import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/ui';
import { JOB_STATES, type JobState } from '../../../lib/bullmq/layout';
import type { QueueStatus } from '../../../lib/bullmq/queueSummary';
import { spacing } from '../../../theme';

/** Most queues never use these, so they appear only with a job in them. */
const RARE_STATES: JobState[] = ['paused', 'prioritized', 'waiting-children'];

interface StateTabsProps {
  counts: QueueStatus['counts'];
  selectedState: JobState;
  onSelect: (state: JobState) => void;
}

export function StateTabs({ counts, selectedState, onSelect }: StateTabsProps) {
  const { t } = useTranslation('queues');
  const states = JOB_STATES.filter(
    (state) =>
      counts[state] > 0 ||
      state === selectedState ||
      !RARE_STATES.includes(state),
  );
  return (
    <View style={styles.tabs}>
      <ChipRow role="tablist">
        {states.map((state) => (
          <Chip
            key={state}
            role="tab"
            label={t('stateCount', {
              state: t(`states.${state}`),
              count: counts[state],
            })}
            isSelected={state === selectedState}
            onPress={() => onSelect(state)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row scrolls through the list's gutter.
  tabs: { marginHorizontal: -spacing.lg },
});
