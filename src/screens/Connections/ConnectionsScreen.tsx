import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  EmptyState,
  Fab,
  Header,
  IconButton,
  markBold,
  Screen,
  SearchField,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { searchConnections } from '../../lib/connectionList/searchConnections';
import { selectConnectionGroups } from '../../store/selectors';
import { spacing } from '../../theme';
import { ConnectionList } from './components/ConnectionList';
import { NoConnections } from './components/NoConnections';
import { useListMenu } from './hooks/useListMenu';

export function ConnectionsScreen() {
  const { t } = useTranslation(['connections', 'common']);
  const navigation = useNavigation();
  const showListMenu = useListMenu();
  const isFocused = useIsFocused();
  const groups = useAppSelector(selectConnectionGroups);
  /** Undefined while the search field is closed. */
  const [query, setQuery] = useState<string>();
  const isSearching = query !== undefined && groups.length > 0;
  const matchingGroups = useMemo(
    () => searchConnections(groups, query ?? ''),
    [groups, query],
  );
  useBackHandler(isSearching && isFocused, () => setQuery(undefined));

  if (groups.length === 0) {
    return (
      <Screen>
        <Header title={t('list.title')} />
        <NoConnections />
      </Screen>
    );
  }

  const fab = (
    <Fab
      label={t('list.add')}
      onPress={() => {
        setQuery(undefined);
        navigation.navigate('ConnectionEditor');
      }}
    />
  );

  return (
    <Screen>
      <Header
        title={t('list.title')}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t(isSearching ? 'list.closeSearch' : 'list.openSearch')}
              isSelected={isSearching}
              onPress={() => setQuery(isSearching ? undefined : '')}
            />
            <IconButton
              icon={Ellipsis}
              label={t('common:more')}
              onPress={showListMenu}
            />
          </>
        }
      />
      <OfflineBanner />
      {isSearching && (
        <SearchField
          autoFocus
          label={t('list.search')}
          placeholder={t('list.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      {matchingGroups.length > 0 ? (
        <ConnectionList
          groups={matchingGroups}
          isSearching={isSearching}
          fab={fab}
        />
      ) : (
        <>
          <EmptyState
            icon={SearchX}
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage', { query: markBold(query ?? '') })}
          />
          {fab}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
