import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  GroupedRow,
  Header,
  ListRow,
  Screen,
  SearchField,
  SheetLayout,
  Text,
  useListContentStyle,
  useSheet,
  VirtualList,
} from '../../components/ui';
import { useScrollReset } from '../../hooks/useScrollReset';
import { spacing } from '../../theme';
import licenses from './licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const showSheet = useSheet();
  const listContentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const packages = licenses.packages.filter(({ name }) =>
    name.toLowerCase().includes(normalizedQuery),
  );
  const listRef = useScrollReset<LicensedPackage>(normalizedQuery);

  const showLicense = ({ name, license, textIndex }: LicensedPackage) =>
    showSheet<void>((close) => (
      <SheetLayout
        title={name}
        message={license}
        buttons={
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={() => close()}
          />
        }
      >
        <Text selectable variant="caption" color="secondaryText">
          {licenses.texts[textIndex] || t('licenses.noText')}
        </Text>
      </SheetLayout>
    ));

  return (
    <Screen>
      <Header title={t('licenses.title')} leading="back" />
      <SearchField
        label={t('licenses.search')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      {packages.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('licenses.noMatchTitle')}
          message={t('licenses.noMatchMessage')}
        />
      ) : (
        <VirtualList
          ref={listRef}
          data={packages}
          keyExtractor={({ name }) => name}
          contentContainerStyle={listContentStyle}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === packages.length - 1}
            >
              <ListRow
                title={item.name}
                subtitle={item.license}
                hasChevron
                onPress={() => showLicense(item)}
              />
            </GroupedRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
