import { ListRow, Span, Text } from '../../../components/ui';

const MAX_PREVIEW_LENGTH = 300;

interface CallRowProps {
  /** A command's name, and what follows it. */
  commandLine: string;
  /** The empty ones are left out. */
  details: readonly string[];
  figure?: string;
  onPress: () => unknown;
}

export function CallRow({
  commandLine,
  details,
  figure,
  onPress,
}: CallRowProps) {
  const preview = commandLine.slice(0, MAX_PREVIEW_LENGTH);
  const [commandName = ''] = preview.split(' ', 1);
  return (
    <ListRow
      title={
        <Text variant="data" numberOfLines={2}>
          <Span isMono weight="bold" color="accentText">
            {commandName}
          </Span>
          {preview.slice(commandName.length)}
        </Text>
      }
      subtitle={details.filter(Boolean).join(' · ')}
      figures={figure && <Text variant="heading">{figure}</Text>}
      hasChevron
      onPress={onPress}
    />
  );
}
