import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawerContext } from '../../contexts/DrawerContext';
import { spacing, TOUCH_TARGET, useLayout } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A header does not scroll, so it grows less than the content does. */
export const HEADER_MAX_FONT_SCALE = 1.4;

/** With less room beside the actions, a connection's name would be cut to a few letters. */
const MIN_SUBTITLE_WIDTH = 210;
/** Also fits a second badge. */
const MIN_WIDE_SUBTITLE_WIDTH = 300;

export interface HeaderProps {
  title: string | ReactElement;
  leading?: 'menu' | 'back' | 'none' | ReactElement;
  subtitle?: ReactNode;
  /** The subtitle needs more room beside the actions, or else a row of its own. */
  isSubtitleWide?: boolean;
  actions?: ReactNode;
}

export function Header({
  title,
  leading = 'menu',
  subtitle,
  isSubtitleWide = false,
  actions,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDrawer = useContext(DrawerContext);
  const { isCompact } = useLayout();
  const [titleWidth, setTitleWidth] = useState(Infinity);
  const minSubtitleWidth = isSubtitleWide
    ? MIN_WIDE_SUBTITLE_WIDTH
    : MIN_SUBTITLE_WIDTH;

  const leadingButtons = {
    menu: openDrawer && (
      <IconButton icon={Menu} label={t('openMenu')} onPress={openDrawer} />
    ),
    back: (
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
    ),
    none: undefined,
  };
  const leadingButton =
    typeof leading === 'string' ? leadingButtons[leading] : leading;

  const subtitleLine =
    typeof subtitle === 'string' ? (
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {subtitle}
      </Text>
    ) : (
      subtitle
    );
  const isTitleNarrow = titleWidth < minSubtitleWidth;
  const isSubtitleBelow =
    (isCompact || isTitleNarrow) && !!subtitle && !!actions;

  return (
    <View style={[styles.header, isSubtitleBelow && styles.twoRowHeader]}>
      <View style={styles.row}>
        {leadingButton}
        <View
          style={[styles.titles, !leadingButton && styles.indented]}
          onLayout={({ nativeEvent }) =>
            setTitleWidth(nativeEvent.layout.width)
          }
        >
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {!isSubtitleBelow && subtitleLine}
        </View>
        {actions}
      </View>
      {isSubtitleBelow && (
        <View style={[styles.secondRow, !leadingButton && styles.indented]}>
          {subtitleLine}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, justifyContent: 'center', padding: spacing.sm },
  twoRowHeader: { paddingTop: 0 },
  // Its buttons win where the subtitle's touch target reaches under them.
  row: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  secondRow: {
    marginTop: -spacing.xs,
    paddingLeft: TOUCH_TARGET + spacing.xs,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: spacing.md },
});
