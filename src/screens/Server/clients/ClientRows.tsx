import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  CARD_PADDING,
  Icon,
  ListRow,
  Text,
} from '../../../components/ui';
import type { ClientGroup } from '../../../lib/clients/groupClients';
import { LIBRARY_NAME } from '../../../lib/connection/clientIdentification';
import { formatRate } from '../../../lib/findings/formatRate';
import { formatDuration, formatSize } from '../../../lib/format';
import type { ClientEntry, ClientFigures } from '../../../lib/server/clients';
import { spacing } from '../../../theme';
import { formatFigure } from '../formatFigure';

/** A buffer below this size is the ordinary state of a client at work. */
const NOTABLE_BUFFER_BYTES = 64 * 1024;

interface SharedProps {
  /** Shows the age of the connection instead of its activity. */
  showsAge: boolean;
  onPress: () => unknown;
}

interface FigureRowProps extends SharedProps {
  title: string;
  /** The empty ones are left out. */
  details: readonly string[];
  figures: ClientFigures;
  isOwn: boolean;
  isNested?: boolean;
  isExpanded?: boolean;
  trailing?: ReactNode;
}

function FigureRow({
  title,
  details,
  figures,
  isOwn,
  isNested,
  isExpanded,
  trailing,
  showsAge,
  onPress,
}: FigureRowProps) {
  const { t } = useTranslation('clients');
  const { commandRate, inputBufferBytes = 0, outputBufferBytes = 0 } = figures;
  const bufferBytes = Math.max(inputBufferBytes, outputBufferBytes);
  const describeActivity = () => {
    const { ageSeconds, idleSeconds } = figures;
    if (showsAge) {
      return t('age', { duration: formatFigure(ageSeconds, formatDuration) });
    }
    return commandRate
      ? t('commandRate', { rate: formatRate(commandRate) })
      : t('idle', { duration: formatFigure(idleSeconds, formatDuration) });
  };
  return (
    <ListRow
      aria-expanded={isExpanded}
      title={
        <View style={styles.title}>
          <Text
            variant="data"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {title}
          </Text>
          {isOwn && <Badge label={t('own')} color="accentText" />}
        </View>
      }
      subtitle={
        <>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {bufferBytes >= NOTABLE_BUFFER_BYTES && (
            <Text variant="caption" color="dangerText">
              {t(bufferBytes === outputBufferBytes ? 'unsent' : 'unread', {
                size: formatSize(bufferBytes),
              })}
            </Text>
          )}
        </>
      }
      figures={
        <>
          <Text variant="label" weight="semibold">
            {formatFigure(figures.memoryBytes, formatSize)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {describeActivity()}
          </Text>
        </>
      }
      trailing={trailing}
      hasChevron={!trailing}
      style={isNested && styles.nested}
      onPress={onPress}
    />
  );
}

interface ClientRowProps extends SharedProps {
  client: ClientEntry;
  /** The group whose row stands above this one. */
  group?: ClientGroup;
}

export function ClientRow({ client, group, ...props }: ClientRowProps) {
  const { name, address, lastCommand, isOwn } = client;
  const showsName = name !== '' && (isOwn || name !== group?.label);
  return (
    <FigureRow
      {...props}
      title={showsName ? name : address}
      details={[showsName ? address : '', lastCommand.toUpperCase()]}
      figures={client}
      isOwn={isOwn}
      isNested={group !== undefined}
    />
  );
}

interface ClientGroupRowProps extends SharedProps {
  group: ClientGroup;
  isExpanded: boolean;
}

export function ClientGroupRow({ group, ...props }: ClientGroupRowProps) {
  const { t } = useTranslation('clients');
  const { label, isOwn, clients, outputByteRate } = group;
  return (
    <FigureRow
      {...props}
      title={isOwn ? LIBRARY_NAME : label}
      details={[
        t('count', { count: clients.length }),
        outputByteRate
          ? t('outputRate', { size: formatSize(outputByteRate) })
          : '',
      ]}
      figures={group}
      isOwn={isOwn}
      trailing={
        <Icon
          icon={props.isExpanded ? ChevronUp : ChevronDown}
          size={16}
          color="secondaryText"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  nested: { paddingLeft: CARD_PADDING + spacing.lg },
});
