import {
  type Connection,
  CONNECTION_COLORS,
  type ConnectionColor,
} from '../connection/Connection';

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Returns the first characters of the first and last word, or the first two of a single word. */
export function getInitials(name: string): string {
  const words = name.toUpperCase().match(WORD);
  if (!words) return Array.from(name.trim())[0] ?? '';
  const [first = '', second = ''] = Array.from(words[0]);
  const [last = ''] = Array.from(words[words.length - 1] ?? '');
  return first + (words.length > 1 ? last : second);
}

/**
 * The returned function assigns a color to a new connection: the least used
 * among connections with its initials, and then among all connections.
 */
export function createColorAllocator(
  connections: readonly Pick<Connection, 'name' | 'color'>[],
): (name: string) => ConnectionColor {
  const useCounts = new Map<string, number>();
  const getCount = (key: string) => useCounts.get(key) ?? 0;
  const recordUse = (color: ConnectionColor, initials: string) => {
    for (const key of [color, `${color}/${initials}`]) {
      useCounts.set(key, getCount(key) + 1);
    }
  };
  for (const { color, name } of connections) {
    recordUse(color, getInitials(name));
  }

  return (name) => {
    const initials = getInitials(name);
    const color = CONNECTION_COLORS.reduce((best, candidate) => {
      const difference =
        getCount(`${candidate}/${initials}`) -
          getCount(`${best}/${initials}`) ||
        getCount(candidate) - getCount(best);
      return difference < 0 ? candidate : best;
    });
    recordUse(color, initials);
    return color;
  };
}
