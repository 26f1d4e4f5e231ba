import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenSection } from '../../hooks/useOpenSection';
import { selectCanSwitchDatabase } from '../../store/selectors';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, IconButton, Touchable, useSheet } from '../ui';
import { AllConnectionsRow } from './AllConnectionsRow';
import { DatabaseTiles } from './DatabaseTiles';
import { RecentConnections } from './RecentConnections';
import { SessionSummary } from './SessionSummary';
import { useSwitchSession } from './useSwitchSession';

function SwitcherSheet({ close }: { close: () => void }) {
  const { t } = useTranslation('shell');
  const { openConnection, openDatabase, disconnect } = useSwitchSession();
  const openSection = useOpenSection();
  const canSwitchDatabase = useAppSelector(selectCanSwitchDatabase);

  const closeAndRun = (action: () => unknown) => {
    close();
    action();
  };

  return (
    <View style={styles.sheet}>
      <View style={styles.summaryRow}>
        <View style={styles.fill}>
          <SessionSummary />
        </View>
        <IconButton
          variant="secondary"
          icon={Unplug}
          label={t('switcher.disconnect')}
          onPress={() => closeAndRun(disconnect)}
        />
      </View>
      {canSwitchDatabase && (
        <DatabaseTiles
          onSelect={(dbIndex) => closeAndRun(() => openDatabase(dbIndex))}
        />
      )}
      <View style={styles.connections}>
        <RecentConnections
          onSelect={(id) => closeAndRun(() => openConnection(id))}
        />
        <AllConnectionsRow
          onPress={() => closeAndRun(() => openSection('Connections'))}
        />
      </View>
    </View>
  );
}

/** Makes `children`, which name the session, open the sheet that switches it. */
export function SessionSwitcher({ children }: { children: ReactNode }) {
  const { t } = useTranslation('shell');
  const showSheet = useSheet();
  return (
    <View style={styles.anchor}>
      {children}
      <Icon icon={ChevronDown} size={14} color="secondaryText" />
      <Touchable
        aria-label={t('switcher.open')}
        onPress={() => showSheet((close) => <SwitcherSheet close={close} />)}
        style={styles.target}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // Taller than the line of text, without making the header taller.
  target: {
    position: 'absolute',
    left: -spacing.xs,
    right: -spacing.xs,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
  },
  sheet: { gap: spacing.md },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
  connections: { paddingHorizontal: spacing.xs },
});
