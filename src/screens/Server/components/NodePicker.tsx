import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, showErrorToast, Text, useMenu } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { fetchNodeChoices } from '../../../lib/cli/fetchNodeChoices';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import { spacing } from '../../../theme';

const TOTALS_OPTION = 'totals';

interface NodePickerProps {
  address?: string;
  /** Offers the totals of all primaries, which `onSelect` reports as undefined. */
  hasTotals: boolean;
  onSelect: (endpoint: Endpoint | undefined) => void;
}

export function NodePicker({ address, hasTotals, onSelect }: NodePickerProps) {
  const { t } = useTranslation('server');
  const session = useSession();
  const showMenu = useMenu();
  const selection =
    address ?? t(hasTotals ? 'nodes.allPrimaries' : 'nodes.firstPrimary');

  const chooseNode = async () => {
    const nodes = await fetchNodeChoices(session.main);
    const totalsOption = {
      value: TOTALS_OPTION,
      label: t('nodes.allPrimaries'),
    };
    const nodeOptions = nodes.map(({ endpoint, role }) => ({
      value: formatEndpoint(endpoint),
      label: formatEndpoint(endpoint),
      detail: t(`nodes.${role}`),
      isData: true,
    }));
    const choice = await showMenu<string>({
      title: t('nodes.picker'),
      selectedValue: address ?? TOTALS_OPTION,
      options: hasTotals ? [totalsOption, ...nodeOptions] : nodeOptions,
    });
    if (choice === undefined) return;
    const chosenNode = nodes.find(
      ({ endpoint }) => formatEndpoint(endpoint) === choice,
    );
    onSelect(chosenNode?.endpoint);
  };
  const choosing = useAsyncAction(() => chooseNode().catch(showErrorToast));

  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {t(hasTotals && !address ? 'nodes.totals' : 'nodes.picker')}
      </Text>
      <Chip
        icon={Server}
        trailingIcon={ChevronDown}
        label={selection}
        accessibilityLabel={t('nodes.choose', { selection })}
        onPress={() => choosing.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  label: { flex: 1 },
});
