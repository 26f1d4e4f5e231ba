import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NodePicker } from '../../../components/NodePicker';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

interface NodeBarProps {
  node?: Endpoint;
  hasTotals?: boolean;
  onSelect: (node: Endpoint | undefined) => void;
}

/** Names the cluster node that the open tab shows. */
export function NodeBar({ node, hasTotals, onSelect }: NodeBarProps) {
  const { t } = useTranslation('server');
  const session = useSession();
  const isConnected = useAppSelector(selectIsConnected);
  const [firstPrimary] =
    isConnected && !hasTotals ? session.main.listPrimaries() : [];
  const shownNode = node ?? firstPrimary?.endpoint;
  return (
    <NodePicker
      label={t(hasTotals && !node ? 'nodes.totals' : 'nodes.picker')}
      menuTitle={t('nodes.picker')}
      address={shownNode && formatEndpoint(shownNode)}
      hasTotals={hasTotals}
      onSelect={onSelect}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    marginVertical: 0,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
});
