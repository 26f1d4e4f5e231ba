import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './ui';

export function AppMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.27,
        backgroundColor: colors.accent,
      }}
    >
      <Icon icon={KeyRound} size={size * 0.6} color="onAccent" />
    </View>
  );
}
