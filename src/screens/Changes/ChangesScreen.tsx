import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  GroupedRow,
  Header,
  IconButton,
  Screen,
  Text,
  useListContentStyle,
  useSheet,
  VirtualList,
} from '../../components/ui';
import { spacing } from '../../theme';
import { ChangeRow } from './components/ChangeRow';
import { ChangeSheet } from './components/ChangeSheet';
import { ShareChangesSheet } from './components/ShareChangesSheet';
import { useChanges } from './useChanges';

export function ChangesScreen() {
  const { t } = useTranslation(['changes', 'common', 'shell']);
  const changes = useChanges();
  const showSheet = useSheet();
  const contentStyle = useListContentStyle();

  const showChange = (changeId: string) =>
    showSheet((close) => <ChangeSheet changeId={changeId} onClose={close} />);
  const showShareSheet = () =>
    showSheet((close) => (
      <ShareChangesSheet changes={changes} onClose={close} />
    ));

  return (
    <Screen>
      <Header
        title={t('shell:routes.Changes')}
        subtitle={t('subtitle')}
        leading="back"
        actions={
          <IconButton
            icon={Share}
            label={t('common:share')}
            isDisabled={changes.length === 0}
            onPress={showShareSheet}
          />
        }
      />
      {changes.length === 0 ? (
        <EmptyState
          icon={History}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <VirtualList
          data={changes}
          keyExtractor={(change) => change.id}
          contentContainerStyle={contentStyle}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === changes.length - 1}
            >
              <ChangeRow change={item} onPress={() => showChange(item.id)} />
            </GroupedRow>
          )}
          ListFooterComponent={
            <Text variant="caption" color="secondaryText" style={styles.footer}>
              {t('footer')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
