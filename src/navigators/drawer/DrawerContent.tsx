import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/AppMark';
import { DrawerJobProgress } from '../../components/DrawerJobProgress';
import { Text } from '../../components/ui';
import { useOpenConnection } from '../../components/connections/useOpenConnection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenSection } from '../../hooks/useOpenSection';
import { createStyles, spacing } from '../../theme';
import type { SectionName } from '../../routes';
import { AllConnectionsRow } from '../../components/session/AllConnectionsRow';
import { RecentConnections } from '../../components/session/RecentConnections';
import { SectionGrid } from './SectionGrid';
import { SessionCard } from './SessionCard';

interface DrawerContentProps {
  activeSection: string;
  /** Called when the user chooses a section, a connection or a database. */
  onNavigate?: () => void;
}

export const DrawerContent = memo(function DrawerContent({
  activeSection,
  onNavigate,
}: DrawerContentProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const hasSession = useAppSelector(({ session }) => !!session.active);
  const openSection = useOpenSection();
  const openConnection = useOpenConnection();

  const selectSection = (sectionName: SectionName) => {
    onNavigate?.();
    openSection(sectionName);
  };

  return (
    <View
      role="navigation"
      style={[
        styles.drawer,
        {
          marginTop: insets.top,
          marginLeft: insets.left,
          marginBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      <ScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {hasSession ? (
          <SessionCard onSwitch={onNavigate} />
        ) : (
          <View style={styles.brand}>
            <AppMark size={34} />
            <Text variant="title">{t('appName')}</Text>
          </View>
        )}
        <DrawerJobProgress onSelect={selectSection} />
        <SectionGrid activeSection={activeSection} onNavigate={onNavigate} />
        <RecentConnections
          onSelect={(connectionId) => {
            // A permanent drawer shows the chosen connection at its top.
            scrollViewRef.current?.scrollTo({ y: 0, animated: false });
            onNavigate?.();
            void openConnection(connectionId);
          }}
        />
      </ScrollView>
      <View style={styles.footer}>
        <AllConnectionsRow
          isSelected={activeSection === 'Connections'}
          onPress={() => selectSection('Connections')}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  drawer: { flex: 1 },
  // The last item follows a short list, and stays in view below a long one.
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  brand: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  footer: {
    marginHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
