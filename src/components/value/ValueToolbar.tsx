import Braces from 'lucide-react-native/icons/braces';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatChain } from '../../lib/decoders/decodeLayers';
import type { ValueView } from '../../lib/viewer/prepareView';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import {
  Icon,
  IconButton,
  SegmentedControl,
  Text,
  Touchable,
  ErrorNotice,
} from '../ui';
import { SEGMENT_MAX_FONT_SCALE } from '../ui/SegmentedControl';
import type { ValueDisplay } from './useValueDisplay';
import { type ExportSource, useValueMenu } from './useValueMenu';

export interface FormatControl {
  label: string;
  /** Defined if the control is a toggle. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ValueToolbarProps {
  display: ValueDisplay;
  /** Names what is shared. */
  title: string;
  formatControl?: FormatControl;
  /** Returns what Copy and Share export, if that is not the current view. */
  getExportSource: () => ExportSource | undefined;
}

/** The views and the menu, and below them why the value did not decode. */
export function ValueToolbar({
  display,
  title,
  formatControl,
  getExportSource,
}: ValueToolbarProps) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  const openMenu = useValueMenu(display, title, getExportSource);
  const { decoding, isJsonKey } = display;

  function getViewLabel(view: ValueView): string {
    if (view !== 'decoded') return t(`views.${view}`);
    return isJsonKey ? t('views.tree') : formatChain(decoding?.formats ?? []);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SegmentedControl
          options={display.views.map((value) => ({
            value,
            label: getViewLabel(value),
          }))}
          value={display.view}
          onChange={display.selectView}
          style={styles.views}
        />
        {formatControl && <FormatButton {...formatControl} />}
        <IconButton
          icon={Ellipsis}
          variant="secondary"
          size={18}
          label={t('export.open')}
          onPress={openMenu}
        />
      </View>
      {decoding?.failure && <ErrorNotice error={decoding.failure} />}
    </>
  );
}

function FormatButton({ label, isSelected, onPress }: FormatControl) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  // A toggle shares its row with three views, which leaves a narrow window no room for its label.
  const isLabelHidden = useLayout().isCompact && isSelected !== undefined;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      feedback="opacity"
      onPress={onPress}
      style={[styles.format, isSelected && styles.selectedFormat]}
    >
      <Icon icon={Braces} size={16} color={color} />
      {!isLabelHidden && (
        <Text
          variant="label"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={SEGMENT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  views: { flex: 1 },
  format: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  selectedFormat: { backgroundColor: colors.accent },
}));
