import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_SIZE } from '../../lib/values/Collection';
import { spacing } from '../../theme';
import { Button, ButtonRow, Text } from '../ui';

interface PagerProps {
  pageIndex: number;
  rowCount: number;
  totalCount?: number;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

/** The footer of a list that holds one page at a time. Renders nothing for a single page. */
export function Pager({
  pageIndex,
  rowCount,
  totalCount,
  hasNext,
  onPrevious,
  onNext,
}: PagerProps) {
  const { t } = useTranslation('queueOperations');
  if (pageIndex === 0 && !hasNext) return null;
  const offset = pageIndex * PAGE_SIZE;
  const rows = { first: offset + 1, last: offset + rowCount, totalCount };
  return (
    <View style={styles.pager}>
      {rowCount > 0 && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(totalCount === undefined ? 'pager.rows' : 'pager.rowsOf', rows)}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('pager.previous')}
          isDisabled={pageIndex === 0}
          onPress={onPrevious}
        />
        <Button
          variant="secondary"
          label={t('pager.next')}
          isDisabled={!hasNext}
          onPress={onNext}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { gap: spacing.md, paddingTop: spacing.md },
});
