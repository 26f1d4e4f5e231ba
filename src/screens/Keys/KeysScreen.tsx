import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../routes';
import { createStyles, useLayout } from '../../theme';
import { BrowserPane } from './components/BrowserPane';
import { DetailPane } from './components/DetailPane';
import { useOpenKey } from './hooks/useOpenKey';

export function KeysScreen({ route, navigation }: ScreenProps<'Keys'>) {
  const { t } = useTranslation('browser');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { openKey, showKey, closeKey, renameKey, confirmLeave } = useOpenKey();
  const isListCovered = !isWide && openKey !== undefined;

  // Clearing the parameter lets the same pattern be requested again.
  const finishPatternRequest = () => {
    navigation.setParams({ pattern: undefined, rules: undefined });
    if (!isListCovered) return;
    void confirmLeave().then((canLeave) => canLeave && closeKey());
  };

  return (
    <Screen>
      <View style={styles.panes}>
        <View
          aria-hidden={isListCovered}
          style={isWide ? styles.listColumn : styles.fill}
        >
          <BrowserPane
            requestedPattern={route.params?.pattern}
            requestedRules={route.params?.rules}
            onRequestHandled={finishPatternRequest}
            openName={openKey?.name}
            onOpenKey={showKey}
          />
        </View>
        {isWide && (
          <View style={[styles.divider, { marginTop: -insets.top }]} />
        )}
        {openKey && (
          <DetailPane
            key={openKey.paneId}
            openKey={openKey}
            confirmLeave={confirmLeave}
            onClose={closeKey}
            onRename={renameKey}
          />
        )}
        {isWide && !openKey && (
          <View style={styles.fill}>
            <EmptyState
              icon={KeyRound}
              iconColor="secondaryText"
              title={t('detail.emptyTitle')}
              message={t('detail.emptyMessage')}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listColumn: { width: '46%', maxWidth: 480 },
  divider: { width: 1, backgroundColor: colors.separator },
}));
