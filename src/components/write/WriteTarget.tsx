import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { SessionLabel } from '../SessionLabel';

/** Sets the target of a write apart from the rest of its confirmation. */
export function TargetFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

/** Names the active connection and database in the confirmation of a write. */
export function WriteTarget({ dbIndex }: { dbIndex?: number }) {
  return (
    <TargetFrame>
      <SessionLabel isProminent dbIndex={dbIndex} />
    </TargetFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.control,
  },
}));
