import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigationRow } from '../../components/session/NavigationRow';
import { useOpenSection } from '../../hooks/useOpenSection';
import { useLayout } from '../../theme';
import { SECTION_ICONS } from '../sections/sectionIcons';

/** In reading order. The section bar's five come first, in its order. */
const ROUTE_NAMES = [
  'Keys',
  'Server',
  'Analysis',
  'Cli',
  'PubSub',
  'Queues',
  'Bulk',
  'Transfer',
  'Changes',
  'Settings',
] as const;

/** With larger text, a label no longer fits half of the narrowest drawer. */
const TWO_COLUMN_MAX_FONT_SCALE = 1.15;

interface SectionGridProps {
  activeSection: string;
  onNavigate?: () => void;
}

/** The sections in two columns, which leaves the rest of the drawer to the connections. */
export function SectionGrid({ activeSection, onNavigate }: SectionGridProps) {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { fontScale } = useLayout();
  const width = fontScale <= TWO_COLUMN_MAX_FONT_SCALE ? '50%' : '100%';

  const openRoute = (name: (typeof ROUTE_NAMES)[number]) => {
    onNavigate?.();
    if (name === 'Changes') navigation.navigate(name);
    else openSection(name);
  };

  return (
    <View style={styles.grid}>
      {ROUTE_NAMES.map((name) => (
        <View key={name} style={{ width }}>
          <NavigationRow
            icon={SECTION_ICONS[name]}
            label={t(`routes.${name}`)}
            isSelected={name === activeSection}
            onPress={() => openRoute(name)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
