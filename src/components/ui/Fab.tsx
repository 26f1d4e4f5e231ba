import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

export const FAB_SIZE = 56;

interface FabProps {
  /** The accessibility label. */
  label: string;
  onPress: PressHandler;
  icon?: IconComponent;
  isDisabled?: boolean;
}

export function Fab({ label, onPress, icon = Plus, isDisabled }: FabProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      feedback="opacity"
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.fab,
        isDisabled && styles.disabled,
        { bottom: Math.max(insets.bottom, spacing.xl) },
      ]}
    >
      <Icon
        icon={icon}
        size={26}
        color={isDisabled ? 'inactiveFill' : 'onAccent'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: 20,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  // Stays opaque, since rows scroll beneath it.
  disabled: { opacity: 1, backgroundColor: colors.opaqueSurface },
}));
