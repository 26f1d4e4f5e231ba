import { View } from 'react-native';
import { type ColorName, radius, useTheme } from '../../theme';

const DOT_SIZE = 8;

const COLOR_BY_STATUS = {
  idle: 'inactiveFill',
  connecting: 'accent',
  connected: 'successFill',
  error: 'dangerFill',
} satisfies Record<string, ColorName>;

/** Decorative: say the status in text or in a label as well. */
export function StatusDot({
  status,
}: {
  status: keyof typeof COLOR_BY_STATUS;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: radius.pill,
        backgroundColor: colors[COLOR_BY_STATUS[status]],
      }}
    />
  );
}
