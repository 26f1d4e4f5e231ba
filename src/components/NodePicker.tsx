import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useSession } from '../hooks/useSession';
import { fetchNodeChoices } from '../lib/cluster/fetchNodeChoices';
import { type Endpoint, formatEndpoint } from '../lib/connection/Connector';
import { type ColorName, spacing, useLayout } from '../theme';
import { Chip, showErrorToast, Text, useMenu } from './ui';

const TOTALS_OPTION = 'totals';
/** With less room, the chip moves below the label. */
const MIN_LABEL_WIDTH = 72;

interface NodePickerProps {
  label: string;
  labelColor?: ColorName;
  menuTitle: string;
  /** Undefined stands for all primaries if `hasTotals`, and else for the first. */
  address?: string;
  /** Offers all primaries, which `onSelect` reports as undefined. */
  hasTotals?: boolean;
  onSelect: (endpoint: Endpoint | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

/** Names a cluster node, and lets the user choose another. */
export function NodePicker({
  label,
  labelColor = 'secondaryText',
  menuTitle,
  address,
  hasTotals = false,
  onSelect,
  style,
}: NodePickerProps) {
  const { t } = useTranslation('cluster');
  const session = useSession();
  const showMenu = useMenu();
  const { fontScale } = useLayout();
  const selection = address ?? t(hasTotals ? 'allPrimaries' : 'firstPrimary');

  const chooseNode = async () => {
    const nodes = await fetchNodeChoices(session.main);
    const totalsOption = { value: TOTALS_OPTION, label: t('allPrimaries') };
    const nodeOptions = nodes.map(({ endpoint, role }) => ({
      value: formatEndpoint(endpoint),
      label: formatEndpoint(endpoint),
      detail: t(`role.${role}`),
      isData: true,
    }));
    const choice = await showMenu<string>({
      title: menuTitle,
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
    <View style={[styles.row, style]}>
      <Text
        variant="caption"
        color={labelColor}
        style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      <Chip
        icon={Server}
        trailingIcon={ChevronDown}
        label={selection}
        accessibilityLabel={t('chooseNode', { selection })}
        onPress={() => choosing.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -6,
  },
});
