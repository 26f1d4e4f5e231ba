import { StyleSheet, View } from 'react-native';
import type { Connection } from '../../lib/connection/Connection';
import { getInitials } from '../../lib/connectionList/connectionAvatar';
import { getAvatarFill, radius, useTheme } from '../../theme';
import { Text } from '../ui';

/** In points: for a header, a drawer row and a list row. */
const DIMENSIONS = {
  small: { width: 20, fontSize: 9, borderRadius: radius.badge },
  medium: { width: 32, fontSize: 12, borderRadius: radius.control },
  large: { width: 40, fontSize: 13.5, borderRadius: radius.control },
};

interface ConnectionAvatarProps {
  connection: Pick<Connection, 'name' | 'color'>;
  size?: keyof typeof DIMENSIONS;
}

/** A connection's initials in its color. Decorative: the name beside it carries the meaning. */
export function ConnectionAvatar({
  connection,
  size = 'large',
}: ConnectionAvatarProps) {
  const { colorScheme } = useTheme();
  const { width, fontSize, borderRadius } = DIMENSIONS[size];
  const color = `${connection.color}Text` as const;
  const backgroundColor = getAvatarFill(colorScheme, color);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width, height: width, borderRadius, backgroundColor },
      ]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {getInitials(connection.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
