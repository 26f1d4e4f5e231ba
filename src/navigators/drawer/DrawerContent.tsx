import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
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
import { NavigationRow } from '../../components/session/NavigationRow';
import { RecentConnections } from '../../components/session/RecentConnections';
import { SECTION_ICONS } from '../sections/sectionIcons';
import { SessionCard } from './SessionCard';

const SECTION_NAMES = [
  'Keys',
  'Cli',
  'PubSub',
  'Queues',
  'Bulk',
  'Transfer',
  'Analysis',
  'Server',
] as const;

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
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const openConnection = useOpenConnection();

  const selectSection = (sectionName: SectionName) => {
    onNavigate?.();
    openSection(sectionName);
  };

  const renderSectionRow = (name: SectionName) => (
    <NavigationRow
      key={name}
      icon={SECTION_ICONS[name]}
      label={t(`routes.${name}`)}
      isSelected={name === activeSection}
      onPress={() => selectSection(name)}
    />
  );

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
        <SessionCard onSwitch={onNavigate} />
        <DrawerJobProgress onSelect={selectSection} />
        {SECTION_NAMES.map(renderSectionRow)}
        <NavigationRow
          icon={History}
          label={t('routes.Changes')}
          isSelected={activeSection === 'Changes'}
          onPress={() => {
            onNavigate?.();
            navigation.navigate('Changes');
          }}
        />
        {renderSectionRow('Settings')}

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
        <NavigationRow
          icon={SECTION_ICONS.Connections}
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
