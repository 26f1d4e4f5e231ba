import Search from 'lucide-react-native/icons/search';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SessionHeader } from '../../components/SessionHeader';
import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  SearchField,
  Text,
  TextField,
} from '../../components/ui';
import { NARROW_CONTENT_WIDTH } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatSize } from '../../lib/format';
import { MATCH_ALL, parsePattern } from '../../lib/scan/pattern';
import { BUDGET_STEP_BYTE_COUNT } from '../../lib/valueSearch/ValueSearch';
import type { ScreenProps } from '../../routes';
import { selectIsConnected } from '../../store/selectors';
import { spacing } from '../../theme';
import { MatchList } from './components/MatchList';
import { SearchProgressBar } from './components/SearchProgressBar';
import { useValueSearch } from './hooks/useValueSearch';

export function ValueSearchScreen({ route }: ScreenProps<'ValueSearch'>) {
  const { t } = useTranslation('valueSearch');
  const isConnected = useAppSelector(selectIsConnected);
  const [text, setText] = useState('');
  const [patternText, setPatternText] = useState(route.params.pattern);
  const { search, state, startSearch } = useValueSearch();
  const canSearch = isConnected && text.trim() !== '';
  const pattern = parsePattern(patternText) || MATCH_ALL;
  const isEdited =
    text.trim() !== search?.query.text || pattern !== search.query.pattern;
  const isOngoing =
    search !== undefined &&
    (state?.status === 'running' || state?.status === 'budgetSpent');

  const submitSearch = () => {
    if (!canSearch) return;
    Keyboard.dismiss();
    const { params } = route;
    startSearch({
      text: text.trim(),
      pattern,
      rules: patternText === params.pattern ? params.rules : undefined,
    });
  };

  return (
    <Screen>
      <SessionHeader title={t('title')} leading="back" />
      <View style={styles.column}>
        <View style={styles.form}>
          <SearchField
            isData
            autoFocus
            label={t('text')}
            value={text}
            onChangeText={setText}
            onSubmit={submitSearch}
          />
          <TextField
            isData
            isLabelHidden
            label={t('pattern')}
            placeholder={MATCH_ALL}
            leading={
              <Text variant="label" color="secondaryText">
                {t('inKeys')}
              </Text>
            }
            returnKeyType="search"
            value={patternText}
            onChangeText={setPatternText}
            onSubmit={submitSearch}
          />
        </View>
        {search && state ? (
          <MatchList
            text={search.query.text}
            state={state}
            onRetry={canSearch ? submitSearch : undefined}
          />
        ) : (
          <EmptyState
            icon={TextSearch}
            title={t('intro.title')}
            message={t('intro.message', {
              budget: formatSize(BUDGET_STEP_BYTE_COUNT),
            })}
          />
        )}
      </View>
      {isOngoing && <SearchProgressBar search={search} state={state} />}
      {!isOngoing && (isEdited || state?.status === 'cancelled') && (
        <BottomBar isNarrow>
          <Button
            icon={Search}
            label={t('search')}
            isDisabled={!canSearch}
            onPress={submitSearch}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  form: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
