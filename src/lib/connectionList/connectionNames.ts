import { type Connection, normalizeLabel } from '../connection/Connection';

type NamedConnection = Pick<Connection, 'group' | 'name'>;

/** Makes a name or group one line with plain spaces, so that labels that look equal are equal. */
export function cleanLabel(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Equal for two connections if their names collide, since a name is unique within its group. */
export function getNameKey({ group, name }: NamedConnection): string {
  return JSON.stringify([group, name].map(cleanLabel).map(normalizeLabel));
}

/** Returns `name`, or the first of `name 2`, `name 3`, … whose key is not in `usedNameKeys`. */
export function findUnusedName(
  { group, name }: NamedConnection,
  usedNameKeys: ReadonlySet<string>,
): string {
  let candidate = name;
  let suffix = 1;
  while (usedNameKeys.has(getNameKey({ group, name: candidate }))) {
    candidate = `${name} ${++suffix}`;
  }
  return candidate;
}
