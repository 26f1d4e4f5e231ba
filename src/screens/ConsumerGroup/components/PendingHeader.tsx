import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, SectionLabel } from '../../../components/ui';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { formatName } from '../../../lib/bytes/nameText';
import type { Consumer } from '../../../lib/streams/groupState';
import { countSelection } from '../../../lib/streams/pendingWrites';
import { spacing } from '../../../theme';
import type { GroupView } from '../hooks/useGroupView';

interface PendingHeaderProps {
  view: GroupView;
  onDeleteConsumer: (consumer: Consumer) => Promise<void>;
}

/** The title of the pending entries, and the consumer that filters them. */
export function PendingHeader({ view, onDeleteConsumer }: PendingHeaderProps) {
  const { t } = useTranslation('streams');
  const canWrite = useCanWrite();
  const range = view.page?.range;
  const selectedCount = countSelection(view.selection);
  const canSelectMore = !!range && selectedCount < range.count;
  const shownConsumer = view.snapshot?.consumers?.find(
    ({ name }) => name === view.consumer,
  );

  const selectButton = (canSelectMore || selectedCount > 0) && (
    <Button
      variant="link"
      size="small"
      label={t(canSelectMore ? 'pending.selectAll' : 'pending.deselectAll')}
      isDisabled={!canWrite}
      style={styles.selectButton}
      onPress={() => view.setSelection(canSelectMore ? range : [])}
    />
  );

  return (
    <>
      <SectionLabel title={t('pending.title')} trailing={selectButton} />
      {view.consumer !== undefined && (
        <View style={styles.filter}>
          <Chip
            isData
            isSelected
            label={formatName(view.consumer, 40)}
            removeLabel={t('consumers.showAll')}
            onRemove={() => view.showConsumer(undefined)}
          />
          {shownConsumer && (
            <Chip
              label={t('deleteConsumer.label')}
              color="dangerText"
              isDisabled={!canWrite}
              onPress={() => onDeleteConsumer(shownConsumer)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  filter: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
