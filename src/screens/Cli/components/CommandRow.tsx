import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { highlightCommand } from '../../../lib/cli/highlight';
import { spacing, typography, useLayout } from '../../../theme';
import { SyntaxText } from '../../../components/SyntaxText';

/** The width of the prompt mark, by which replies are indented. */
export const PROMPT_WIDTH = 20;

const MAX_COMMAND_LINE_COUNT = 6;

interface CommandRowProps {
  command: string;
  catalog: CommandCatalog;
  trailing?: ReactNode;
}

export function CommandRow({ command, catalog, trailing }: CommandRowProps) {
  const { fontScale } = useLayout();
  const firstLine = { minHeight: typography.data.lineHeight * fontScale };
  return (
    <View style={styles.row}>
      <View style={[styles.prompt, firstLine]}>
        <Icon icon={ChevronRight} size={13} color="secondaryText" />
      </View>
      <SyntaxText
        spans={highlightCommand(command, catalog)}
        numberOfLines={MAX_COMMAND_LINE_COUNT}
        style={styles.command}
      />
      <View style={[styles.trailing, firstLine]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  prompt: { justifyContent: 'center', width: PROMPT_WIDTH },
  command: { flex: 1 },
  trailing: { justifyContent: 'center', marginLeft: spacing.md },
});
