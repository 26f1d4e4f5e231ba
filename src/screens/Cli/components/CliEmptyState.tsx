import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, EmptyState } from '../../../components/ui';
import { spacing } from '../../../theme';

const EXAMPLE_COMMANDS = ['PING', 'DBSIZE', 'INFO memory', 'SLOWLOG GET 5'];

export function CliEmptyState({ onRun }: { onRun: (line: string) => unknown }) {
  const { t } = useTranslation('cli');
  return (
    <EmptyState
      icon={SquareTerminal}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <View style={styles.examples}>
        {EXAMPLE_COMMANDS.map((command) => (
          <Chip
            key={command}
            isData
            label={command}
            onPress={() => onRun(command)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
