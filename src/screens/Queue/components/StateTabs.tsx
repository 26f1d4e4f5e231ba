import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/ui';
import { JOB_STATES, type JobState } from '../../../lib/bullmq/layout';
import type { QueueStatus } from '../../../lib/bullmq/queueSummary';
import { spacing, useLayout } from '../../../theme';

/** Most queues never use these, so they appear only with a job in them. */
const RARE_STATES: JobState[] = ['paused', 'prioritized', 'waiting-children'];

interface StateTabsProps {
  counts: QueueStatus['counts'];
  selectedState: JobState;
  onSelect: (state: JobState) => void;
}

export function StateTabs({ counts, selectedState, onSelect }: StateTabsProps) {
  const { t } = useTranslation('queues');
  const { isWide } = useLayout();
  const states = JOB_STATES.filter(
    (state) =>
      counts[state] > 0 ||
      state === selectedState ||
      !RARE_STATES.includes(state),
  );
  const chips = states.map((state) => (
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
  ));

  return isWide ? (
    <View role="tablist" style={styles.wrapping}>
      {chips}
    </View>
  ) : (
    <View style={styles.scrolling}>
      <ChipRow role="tablist">{chips}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  // The row scrolls through the list's gutter.
  scrolling: { marginHorizontal: -spacing.lg },
});
