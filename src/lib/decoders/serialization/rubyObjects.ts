import { asBytes, type ByteString } from '../../bytes/byteString';
import { ByteCursor } from '../ByteCursor';
import {
  addEntry,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  findChild,
  isMap,
  type MapNode,
  replaceNode,
  type ValueNode,
} from '../tree/ValueNode';
import { formatDate, formatTime, formatUtcOffset } from './scalars';

const TIME_VARIABLES = ['offset', 'zone', 'nano_num', 'nano_den', 'submicro'];

export function formatRegexp(source: ByteString, options: number): string {
  const flags = ['i', 'x', 'm'].filter((_, bit) => options & (1 << bit));
  return `/${source}/${flags.join('')}`;
}

/** Applies a string's encoding, and adds any other variables as entries. */
export function applyVariables(node: ValueNode, variables: MapNode): ValueNode {
  variables.children.forEach((child, index) => {
    const name = variables.keys[index] ?? '';
    if (name === 'E' || name === 'encoding') {
      if (node.kind === 'binary') node.kind = 'string';
      if (name === 'encoding') node.annotation ??= child.text;
      return;
    }
    if (!isMap(node)) {
      const wrapper = createMap(node.annotation);
      const content = { ...node, annotation: undefined };
      addEntry(wrapper, createLiteral('(value)'), content);
      replaceNode(node, wrapper);
    }
    addEntry(node as MapNode, name, child);
  });
  return node;
}

/** The value of an object that its class's `_dump` wrote as `data`. */
export function createUserDefined(
  className: string,
  data: ByteString,
  variables: MapNode,
): ValueNode {
  const time = className === 'Time' && createTime(data, variables);
  if (time) return time;
  const node =
    className === 'BigDecimal'
      ? createNumber(data.slice(data.indexOf(':') + 1), className)
      : createScalar('binary', data, className);
  return applyVariables(node, variables);
}

/** Follows `time_mdump` in time.c. The packed fields are in UTC. */
function createTime(
  data: ByteString,
  variables: MapNode,
): ValueNode | undefined {
  if (data.length !== 8) return undefined;
  const cursor = new ByteCursor(data);
  const high = cursor.readUintLE(4);
  const low = cursor.readUintLE(4);
  if (high >>> 31 === 0) return undefined;

  const getNumber = (name: string, fallback: number) =>
    Number(findChild(variables, name)?.text ?? fallback);
  const hasWholeNanoseconds = getNumber('nano_den', 1) === 1;
  const nanoseconds =
    (low & 0xfffff) * 1000 +
    (hasWholeNanoseconds ? getNumber('nano_num', 0) : 0);
  const year = ((high >>> 14) & 0xffff) + 1900;
  const date = formatDate(year, ((high >>> 10) & 15) + 1, (high >>> 5) & 31);
  const time = formatTime(
    high & 31,
    low >>> 26,
    (low >>> 20) & 63,
    nanoseconds,
  );
  const node = createLiteral(`${date}T${time}Z`, 'Time');

  const isDescribed =
    hasWholeNanoseconds &&
    variables.keys.every((key) => TIME_VARIABLES.some((name) => name === key));
  if (!isDescribed) return applyVariables(node, variables);
  const offsetSeconds = getNumber('offset', 0);
  if (offsetSeconds) {
    node.annotation = asBytes(`Time, zone ${formatUtcOffset(offsetSeconds)}`);
  }
  return node;
}
