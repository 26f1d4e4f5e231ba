import { HEADER_MAX_FONT_SCALE, Span, Text } from '../../../components/ui';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { getCommandPath } from '../../../lib/cli/argumentHint';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { matchArguments } from '../../../lib/cli/matchArguments';
import type { CommandArguments } from '../../../lib/cli/parseCommandLine';
import { argumentDocsQuery } from '../../../store/queries/commandQueries';

/** Arguments that are already given are cut to this many, so that the active one fits. */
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

  const { activeIndex, firstPossibleIndex } = matchArguments(
    docs,
    args.slice(path.length),
  );
  const firstIndex = Math.max(
    0,
    Math.min(firstPossibleIndex, activeIndex - MAX_PRECEDING_COUNT),
  );
  return (
    <Text
      variant="dataSmall"
      color="secondaryText"
      numberOfLines={3}
      maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
    >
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
