import { type Connection, normalizeLabel } from '../connection/Connection';

type NamedConnection = Pick<Connection, 'group' | 'name'>;

/** Equal for two connections if their names collide, since a name is unique within its group. */
export function getNameKey({ group, name }: NamedConnection): string {
  return JSON.stringify([normalizeLabel(group), normalizeLabel(name)]);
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
