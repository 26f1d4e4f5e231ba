import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Network from 'lucide-react-native/icons/network';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Connection } from '../../lib/connection/Connection';
import { formatConnectionAddress } from '../../lib/connectionList/address';
import { spacing, useLayout } from '../../theme';
import { Icon, ListRow, Text } from '../ui';
import { ConnectionAvatar } from './ConnectionAvatar';

export const MARK_ICONS = {
  tls: Lock,
  tlsUnverified: LockOpen,
  ssh: SquareTerminal,
  sentinel: Network,
  readOnly: Eye,
};

type Mark = keyof typeof MARK_ICONS;

function listMarks(connection: Connection): Mark[] {
  const marks: Mark[] = [];
  if (connection.tls)
    marks.push(connection.tlsVerify ? 'tls' : 'tlsUnverified');
  if (connection.sshEnabled) marks.push('ssh');
  if (connection.sentinelEnabled) marks.push('sentinel');
  if (connection.isReadOnly) marks.push('readOnly');
  return marks;
}

interface ConnectionListRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading' | 'trailing'
> {
  connection: Connection;
  /** Gives the name the width of the marks and the status. */
  isCondensed?: boolean;
  /** Replaces the address on screen. */
  summary?: ReactNode;
  /** Follows the address, or moves below it in a compact layout. */
  status: ReactNode;
  /** `status` as text, for the accessibility label. */
  statusLabel: string;
  /** Warnings, shown below the address. */
  notes?: string[];
}

/** A connection's name, marks and address. */
export function ConnectionListRow({
  connection,
  isCondensed = false,
  summary,
  status,
  statusLabel,
  notes = [],
  ...rowProps
}: ConnectionListRowProps) {
  const { t } = useTranslation('connections');
  const { isCompact } = useLayout();
  const marks = listMarks(connection);
  const address = formatConnectionAddress(connection);
  // Android truncates in the middle only on a single line.
  const nameLineCount = isCompact && !isCondensed ? 2 : 1;
  const markLabels = marks.map((mark) => t(`marks.${mark}`));

  return (
    <ListRow
      {...rowProps}
      aria-label={[connection.name, address, ...markLabels, statusLabel].join(
        ', ',
      )}
      style={styles.row}
      leading={<ConnectionAvatar connection={connection} />}
      title={
        <View style={styles.title}>
          <Text
            variant="heading"
            numberOfLines={nameLineCount}
            ellipsizeMode={nameLineCount === 1 ? 'middle' : 'tail'}
            style={styles.name}
          >
            {connection.name}
          </Text>
          {!isCondensed &&
            marks.map((mark) => (
              <Icon
                key={mark}
                icon={MARK_ICONS[mark]}
                size={14}
                color={
                  mark === 'tlsUnverified' ? 'dangerText' : 'secondaryText'
                }
              />
            ))}
        </View>
      }
      subtitle={
        <>
          {summary ?? (
            <Text
              variant="dataSmall"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {address}
            </Text>
          )}
          {marks.includes('tlsUnverified') && (
            <Text variant="caption" color="dangerText" numberOfLines={1}>
              {t('list.tlsUnverified')}
            </Text>
          )}
          {notes.map((note) => (
            <Text key={note} variant="caption" color="accentText">
              {note}
            </Text>
          ))}
          {isCompact && <View style={styles.compactStatus}>{status}</View>}
        </>
      }
      trailing={!isCompact && !isCondensed && status}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  compactStatus: { alignItems: 'flex-start' },
});
