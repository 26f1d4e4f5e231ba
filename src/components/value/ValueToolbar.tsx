import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../useCopy';
import { useShare } from '../useShare';
import type { ValueView } from '../../lib/decoders/inspectValue';
import { formatSize } from '../../lib/format';
import { MAX_COPIED_BYTE_COUNT } from '../../lib/values/stringLimits';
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
  useMenu,
} from '../ui';
import type { ValueDisplay } from './useValueDisplay';

export interface FormatControl {
  label: string;
  /** Defined if the control is a toggle. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ValueToolbarProps {
  display: ValueDisplay;
  /** Names the shared text. */
  title: string;
  /** Labels the tree "Tree", since every view of a JSON key is JSON. */
  isJsonKey?: boolean;
  formatControl?: FormatControl;
  /** Returns the text to copy or share, or undefined if the value is partial or too large. */
  getExportText: () => string | undefined;
}

export function ValueToolbar({
  display,
  title,
  isJsonKey = false,
  formatControl,
  getExportText,
}: ValueToolbarProps) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  const showMenu = useMenu();
  const copy = useCopy();
  const share = useShare();

  const getViewLabel = (view: ValueView) =>
    t(view === 'tree' && !isJsonKey ? 'views.json' : `views.${view}`);

  async function exportValue() {
    const text = getExportText();
    const availability = text === undefined && {
      isDisabled: true,
      description: t('export.tooLarge', {
        limit: formatSize(MAX_COPIED_BYTE_COUNT),
      }),
    };
    const action = await showMenu({
      options: [
        { value: 'copy', label: t('export.copy'), icon: Copy, ...availability },
        {
          value: 'share',
          label: t('export.share'),
          icon: Share,
          ...availability,
        },
      ],
    });
    if (text === undefined) return;
    if (action === 'copy') copy(text);
    if (action === 'share') await share({ title, text });
  }

  return (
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
        icon={Share}
        variant="secondary"
        size={18}
        label={t('export.open')}
        onPress={exportValue}
      />
    </View>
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
        <Text variant="label" weight="semibold" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  views: { flexGrow: 1, maxWidth: '100%' },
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
