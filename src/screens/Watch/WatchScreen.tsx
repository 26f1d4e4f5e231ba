import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyFacts } from '../../components/keyDetail/KeyFacts';
import { KeyErrorState } from '../../components/keyDetail/KeyStates';
import { KeyTitle } from '../../components/keyDetail/KeyTitle';
import { SessionHeader } from '../../components/SessionHeader';
import {
  ErrorNotice,
  Screen,
  SkeletonRows,
  Text,
  useListContentStyle,
  VirtualList,
} from '../../components/ui';
import { NARROW_CONTENT_WIDTH } from '../../components/ui/Screen';
import { MISSING_TYPE } from '../../lib/keys/keyType';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { WatchEventView } from './components/WatchEventView';
import { WatchStatus } from './components/WatchStatus';
import { useKeyWatch } from './hooks/useKeyWatch';

export function WatchScreen({ route, navigation }: ScreenProps<'Watch'>) {
  const { t } = useTranslation('watch');
  const { keyName, keyType } = route.params;
  const contentStyle = useListContentStyle();
  const { sample, events, error, isWatching, reload } = useKeyWatch(
    keyName,
    keyType,
  );
  const changeCount = events[0]?.number ?? 0;

  const renderContent = () => {
    if (sample === undefined) {
      return error ? (
        <KeyErrorState error={error} onRetry={reload} />
      ) : (
        <View style={contentStyle}>
          <SkeletonRows rowCount={3} />
        </View>
      );
    }
    return (
      <VirtualList
        data={events}
        keyExtractor={(event) => String(event.number)}
        renderItem={({ item }) => (
          <WatchEventView key={item.number} event={item} />
        )}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            {sample.type !== MISSING_TYPE && (
              <KeyFacts type={sample.type} metadata={sample} />
            )}
            <WatchStatus
              sample={sample}
              changeCount={changeCount}
              isWatching={isWatching}
              onRecord={() => navigation.navigate('Record', { keyName })}
            />
            {error && isWatching && (
              <ErrorNotice error={error} onRetry={reload} />
            )}
          </View>
        }
        ListFooterComponent={
          changeCount > 0 ? (
            <Text variant="caption" color="secondaryText" style={styles.footer}>
              {changeCount > events.length
                ? t('footer.dropped', { count: events.length })
                : t('footer.hint')}
            </Text>
          ) : null
        }
      />
    );
  };

  return (
    <Screen>
      <SessionHeader title={<KeyTitle keyName={keyName} />} leading="back" />
      <View style={styles.content}>{renderContent()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
});
