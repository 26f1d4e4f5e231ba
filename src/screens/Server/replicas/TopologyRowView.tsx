import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import { StyleSheet, View } from 'react-native';
import {
  SEVERITY_STYLES,
  type StatusStyle,
} from '../../../components/severityStyles';
import {
  CARD_PADDING,
  FirstLineIcon,
  Icon,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import type { RowState, TopologyRow } from './listShards';

const STYLE_BY_STATE: Record<RowState, StatusStyle | undefined> = {
  primary: undefined,
  inSync: { icon: CircleCheck, color: 'successText' },
  connected: { icon: Link, color: 'secondaryText' },
  syncing: { icon: RefreshCw, color: 'accentText' },
  behind: SEVERITY_STYLES.warning,
  silent: SEVERITY_STYLES.warning,
  down: SEVERITY_STYLES.critical,
  lost: SEVERITY_STYLES.critical,
  unreachable: SEVERITY_STYLES.critical,
};

export function TopologyRowView({ row }: { row: TopologyRow }) {
  const { address, depth, state, label, lagTime, lagSize, detail } = row;
  const stateStyle = STYLE_BY_STATE[state];
  const color = stateStyle?.color ?? 'secondaryText';
  const marginLeft = Math.max(0, depth - 1) * spacing.xl;
  return (
    <View accessible style={[styles.row, { marginLeft }]}>
      <FirstLineIcon
        variant="data"
        icon={depth === 0 ? Server : CornerDownRight}
        color="secondaryText"
      />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="data" style={styles.name}>
            {address}
          </Text>
          {!!lagTime && (
            <Text variant="heading" color={state === 'behind' ? color : 'text'}>
              {lagTime}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <View style={styles.state}>
            {stateStyle && <Icon {...stateStyle} size={14} />}
            <Text variant="label" color={color}>
              {label}
            </Text>
          </View>
          {!!lagSize && (
            <Text variant="caption" color="secondaryText">
              {lagSize}
            </Text>
          )}
        </View>
        {!!detail && (
          <Text variant="label" weight="regular" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  state: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
