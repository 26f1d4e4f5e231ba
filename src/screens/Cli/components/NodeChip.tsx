import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, showErrorToast, Text, useMenu } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { fetchNodeChoices } from '../../../lib/cli/fetchNodeChoices';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { keylessNodeChosen } from '../../../store/cliSlice';
import { spacing } from '../../../theme';

/** Names and changes the cluster node that runs commands without a key. */
export function NodeChip() {
  const { t } = useTranslation('cli');
  const dispatch = useAppDispatch();
  const session = useSession();
  const showMenu = useMenu();
  const endpoint = useAppSelector((state) => state.cli.keylessEndpoint);
  if (endpoint === undefined) return null;
  const address = formatEndpoint(endpoint);

  const chooseNode = async () => {
    const nodes = await fetchNodeChoices(session.main);
    const chosenAddress = await showMenu({
      title: t('node.title'),
      selectedValue: address,
      options: nodes.map((node) => ({
        value: formatEndpoint(node.endpoint),
        label: formatEndpoint(node.endpoint),
        detail: t(`node.${node.role}`),
        isData: true,
      })),
    });
    const chosenNode = nodes.find(
      (node) => formatEndpoint(node.endpoint) === chosenAddress,
    );
    if (chosenNode) dispatch(keylessNodeChosen(chosenNode.endpoint));
  };

  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {t('node.label')}
      </Text>
      <Chip
        icon={Server}
        trailingIcon={ChevronDown}
        label={address}
        accessibilityLabel={t('node.choose', { address })}
        onPress={() => chooseNode().catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -6,
  },
  label: { flex: 1 },
});
