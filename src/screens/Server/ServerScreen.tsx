import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NodePicker } from '../../components/NodePicker';
import { SessionHeader } from '../../components/SessionHeader';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { useIsCluster } from '../../hooks/useIsCluster';
import { useServerQuery } from '../../hooks/useServerQuery';
import { type Endpoint, formatEndpoint } from '../../lib/connection/Connector';
import { listingQuery } from '../../store/queries/serverQueries';
import { spacing } from '../../theme';
import { ListingTab } from './components/ListingTab';
import { OverviewTab } from './components/OverviewTab';
import { ShareButton } from './components/ShareButton';
import { useServerStatus } from './hooks/useServerStatus';
import { type Tab, TABS } from './tabs';

export function ServerScreen() {
  const { t } = useTranslation(['server', 'shell', 'common', 'cluster']);
  const isCluster = useIsCluster();
  const [tab, setTab] = useState<Tab>('overview');
  const [selectedEndpoint, setSelectedEndpoint] = useState<Endpoint>();
  const isOverview = tab === 'overview';
  const status = useServerStatus(isOverview);
  const listing = useServerQuery(
    listingQuery,
    isOverview ? undefined : { tab, endpoint: selectedEndpoint },
  );
  const shownEndpoint = selectedEndpoint ?? listing.data?.endpoint;
  const address =
    isCluster && shownEndpoint ? formatEndpoint(shownEndpoint) : undefined;

  const describeSelection = () => {
    if (isOverview && address === undefined) return t('nodes.totals');
    const node = status.reading?.nodes.find((node) => node.address === address);
    return node ? t(`cluster:role.${node.role}`) : t('nodes.picker');
  };

  return (
    <Screen>
      <SessionHeader
        title={t('shell:routes.Server')}
        actions={
          <>
            {!isOverview && (
              <IconButton
                icon={RefreshCw}
                label={t('common:refresh')}
                isDisabled={!status.isConnected || listing.isRefreshing}
                onPress={listing.reload}
              />
            )}
            <ShareButton
              tab={tab}
              address={address}
              reading={status.reading}
              listing={listing.data}
            />
          </>
        }
      />
      <View style={styles.controls}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {isCluster && (
          <NodePicker
            label={describeSelection()}
            menuTitle={t('nodes.picker')}
            style={styles.nodePicker}
            address={address}
            hasTotals={isOverview}
            onSelect={setSelectedEndpoint}
          />
        )}
      </View>
      {isOverview ? (
        <OverviewTab
          key={address}
          status={status}
          address={address}
          onSelectNode={setSelectedEndpoint}
        />
      ) : (
        <ListingTab
          tab={tab}
          listing={listing.data}
          error={listing.error}
          reload={listing.reload}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  nodePicker: { paddingLeft: spacing.xs },
});
