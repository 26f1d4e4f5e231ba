import { Span, Text } from '../../../components/ui';
import { useServerQuery } from '../../../hooks/useServerQuery';
import {
  findActiveArgument,
  getCommandPath,
} from '../../../lib/cli/argumentHint';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import type { CommandArguments } from '../../../lib/cli/parseCommandLine';
import { argumentDocsQuery } from '../../../store/queries/commandQueries';

/** Earlier arguments give way, so that the active one fits on the line. */
const MAX_PRECEDING_COUNT = 2;

interface ArgumentHintProps {
  /** The arguments up to the cursor. */
  args: CommandArguments;
  catalog: CommandCatalog;
}

export function ArgumentHint({ args, catalog }: ArgumentHintProps) {
  const path = getCommandPath(args.slice(0, -1), catalog);
  const docName = path.join('|');
  const { data: docs = [] } = useServerQuery(
    argumentDocsQuery,
    docName || undefined,
  );
  if (docs.length === 0) return null;

  const activeIndex = findActiveArgument(docs, args.slice(path.length));
  const firstIndex = Math.max(0, activeIndex - MAX_PRECEDING_COUNT);
  return (
    <Text variant="dataSmall" color="secondaryText" numberOfLines={2}>
      {path.join(' ')}
      {firstIndex > 0 && ' …'}
      {docs.slice(firstIndex).map(({ syntax }, offset) => {
        const isActive = firstIndex + offset === activeIndex;
        return (
          <Span
            key={offset}
            isMono
            color={isActive ? 'text' : undefined}
            weight={isActive ? 'bold' : 'regular'}
          >
            {` ${syntax}`}
          </Span>
        );
      })}
    </Text>
  );
}
