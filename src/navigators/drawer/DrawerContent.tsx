import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Database from 'lucide-react-native/icons/database';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Terminal from 'lucide-react-native/icons/terminal';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/AppMark';
import { DrawerJobProgress } from '../../components/DrawerJobProgress';
import { Text } from '../../components/ui';
import { useOpenConnection } from '../../components/connections/useOpenConnection';
import { useOpenSection } from '../../hooks/useOpenSection';
import { createStyles, spacing } from '../../theme';
import type { SectionName } from '../../routes';
import { DrawerItem } from './DrawerItem';
import { RecentConnections } from './RecentConnections';
import { SessionCard } from './SessionCard';

const SECTIONS = [
  { name: 'Keys', icon: KeyRound },
  { name: 'Cli', icon: Terminal },
  { name: 'PubSub', icon: Radio },
  { name: 'Bulk', icon: Layers },
  { name: 'Analysis', icon: ChartPie },
  { name: 'Server', icon: Activity },
  { name: 'Settings', icon: Settings },
] as const;

interface DrawerContentProps {
  activeSection?: SectionName;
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
  const navigation = useNavigation();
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
        <View style={styles.brand}>
          <AppMark size={34} />
          <Text variant="title">{t('appName')}</Text>
        </View>
        <SessionCard
          onDatabaseChange={() => selectSection(activeSection ?? 'Keys')}
        />
        <DrawerJobProgress onSelect={selectSection} />
        {SECTIONS.map(({ name, icon }) => (
          <DrawerItem
            key={name}
            icon={icon}
            label={t(`routes.${name}`)}
            isSelected={name === activeSection}
            onPress={() => selectSection(name)}
          />
        ))}
        <DrawerItem
          icon={History}
          label={t('routes.Changes')}
          onPress={() => {
            onNavigate?.();
            navigation.navigate('Changes');
          }}
        />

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
        <DrawerItem
          icon={Database}
          label={t('allConnections')}
          color="secondaryText"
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
