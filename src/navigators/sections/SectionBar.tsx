import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../components/ui';
import { useOpenSection } from '../../hooks/useOpenSection';
import {
  createStyles,
  SECTION_BAR_HEIGHT,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import { SECTION_ICONS } from './sectionIcons';

const SECTION_NAMES = ['Keys', 'Server', 'Analysis', 'Cli', 'PubSub'] as const;

/** Five labels share 320 points, so they grow less than other text. */
const LABEL_MAX_FONT_SCALE = 1.25;

/** The keyboard slides over the bar, so that the section above it does not jump. */
export const SectionBar = memo(function SectionBar({
  activeSection,
}: {
  activeSection: string;
}) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const openSection = useOpenSection();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View
      role="tablist"
      aria-hidden={isKeyboardVisible}
      style={[
        styles.bar,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {SECTION_NAMES.map((name) => {
        const isSelected = name === activeSection;
        const color = isSelected ? 'accentText' : 'secondaryText';
        const label = t(`routes.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            feedback="opacity"
            onPress={() => openSection(name)}
            style={[styles.tab, (isWide || isShort) && styles.inlineTab]}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={SECTION_ICONS[name]} size={22} color={color} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.barSurface,
  },
  tab: {
    flex: 1,
    minHeight: SECTION_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  inlineTab: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: 6,
    paddingTop: 0,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    left: '28%',
    right: '28%',
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accentStroke,
  },
  label: { fontSize: 11 },
}));
