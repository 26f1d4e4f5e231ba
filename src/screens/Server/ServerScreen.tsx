import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { useIsCluster } from '../../hooks/useIsCluster';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { NodeBar } from './components/NodeBar';
import { TabChips } from './components/TabChips';
import { useShowLocation } from './hooks/useShowLocation';
import { SERVER_TABS } from './tabs';

export function ServerScreen({ route }: ScreenProps<'Server'>) {
  const { t } = useTranslation('shell');
  const isCluster = useIsCluster();
  const showLocation = useShowLocation();
  const { tab = 'overview', node, ...searches } = route.params ?? {};
  const { Content, Actions, hasTotals } = SERVER_TABS[tab];
  const tabProps = { ...searches, node: isCluster ? node : undefined };

  return (
    <Screen>
      <SessionHeader
        title={t('routes.Server')}
        actions={<Actions {...tabProps} />}
      />
      <View style={styles.controls}>
        <TabChips
          selectedTab={tab}
          onSelect={(name) => showLocation({ tab: name })}
        />
        {isCluster && (
          <NodeBar
            node={node}
            hasTotals={hasTotals}
            onSelect={(endpoint) => showLocation({ node: endpoint })}
          />
        )}
      </View>
      <Content key={JSON.stringify(tabProps)} {...tabProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.xs, paddingBottom: 6 },
});
