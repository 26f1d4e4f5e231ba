import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice, SkeletonRows } from '../../../components/ui';
import type { ErrorInfo } from '../../../lib/errors';
import { spacing } from '../../../theme';
import type { Listing } from '../../../store/queries/serverQueries';
import type { Tab } from '../tabs';
import { ClientList } from './ClientList';
import { ConfigList } from './ConfigList';
import { SlowLogList } from './SlowLogList';
import { TabError } from './TabError';

interface ListingTabProps {
  tab: Tab;
  listing?: Listing;
  error?: ErrorInfo;
  reload: () => Promise<void>;
}

/** The slow log, the clients or the configuration, with their loading and error states. */
export function ListingTab({ tab, listing, error, reload }: ListingTabProps) {
  const { t } = useTranslation('server');

  if (listing === undefined) {
    if (error) return <TabError tab={tab} error={error} onRetry={reload} />;
    return (
      <View style={styles.inset}>
        <SkeletonRows rowCount={8} />
      </View>
    );
  }
  return (
    <>
      {error && (
        <ErrorNotice
          title={t('failed.refresh')}
          error={error}
          onRetry={reload}
          style={styles.inset}
        />
      )}
      {listing.tab === 'slowLog' && (
        <SlowLogList slowLog={listing.slowLog} reload={reload} />
      )}
      {listing.tab === 'clients' && (
        <ClientList
          clients={listing.clients}
          endpoint={listing.endpoint}
          reload={reload}
        />
      )}
      {listing.tab === 'config' && (
        <ConfigList
          parameters={listing.parameters}
          endpoint={listing.endpoint}
          reload={reload}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
