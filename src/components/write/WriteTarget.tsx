import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { SessionLabel } from '../SessionLabel';

/** Names the connection and database in the confirmation of a write. */
export function WriteTarget({ dbIndex }: { dbIndex?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <SessionLabel isProminent dbIndex={dbIndex} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.control,
  },
}));
