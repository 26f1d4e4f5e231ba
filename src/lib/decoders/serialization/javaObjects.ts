import { asBytes, type ByteString } from '../../bytes/byteString';
import {
  addEntry,
  addPairs,
  createList,
  createLiteral,
  createMap,
  createNumber,
  createScalar,
  findChild,
  type MapNode,
  type ValueNode,
} from '../tree/ValueNode';
import { readJavaDate, readJavaTime } from './javaTime';
import { createBigInteger } from './scalars';

/** What one class of an object's hierarchy wrote. */
export interface ClassData {
  name: ByteString;
  fields: MapNode;
  /** The objects and block data from `writeObject` or `writeExternal`. */
  extras: ValueNode[];
}

const JDK_PACKAGE = /^java\.(?:[a-z]+\.)+/;
const IMMUTABLE_MAP_TAG = 3;

/** The value that a JDK class stands for. Its internals, such as a load factor, are left out. */
function createContent({
  name,
  fields,
  extras,
}: ClassData): ValueNode | undefined {
  if (!name.startsWith('java.')) return undefined;
  const objects = extras.filter((node) => node.annotation !== 'block data');
  const getField = (fieldName: string) => findChild(fields, fieldName);
  switch (name.replace(JDK_PACKAGE, '')) {
    case 'Boolean':
    case 'Byte':
    case 'Character':
    case 'Double':
    case 'Float':
    case 'Integer':
    case 'Long':
    case 'Short':
      return getField('value')?.children ? undefined : getField('value');
    case 'ArrayDeque':
    case 'ArrayList':
    case 'CopyOnWriteArrayList':
    case 'HashSet':
    case 'LinkedList':
    case 'PriorityQueue':
      return createList(undefined, objects);
    case 'TreeSet':
      // The comparator comes first.
      return createList(undefined, objects.slice(1));
    case 'EnumMap':
    case 'HashMap':
    case 'Hashtable':
    case 'IdentityHashMap':
    case 'TreeMap':
      return createPairs(objects);
    case 'ConcurrentHashMap':
      // A pair of nulls ends the entries.
      return createPairs(objects.slice(0, -2));
    case 'CollSer':
      return (Number(getField('tag')?.text) & 0xff) === IMMUTABLE_MAP_TAG
        ? createPairs(objects)
        : createList(undefined, objects);
    case 'BigInteger':
      return createBigInteger(
        getField('magnitude')?.text ?? asBytes(''),
        getField('signum')?.text === '-1' ? 'negative' : 'positive',
      );
    case 'BigDecimal':
      return createDecimal(getField('intVal'), Number(getField('scale')?.text));
    case 'UUID':
      return createUuid([getField('mostSigBits'), getField('leastSigBits')]);
    case 'Date':
      return extras[0] && readJavaDate(extras[0].text);
    case 'Ser':
      return name === 'java.time.Ser' && extras[0]
        ? readJavaTime(extras[0].text)
        : undefined;
    default:
      return undefined;
  }
}

function createPairs(objects: ValueNode[]): ValueNode | undefined {
  return objects.length % 2 === 0 ? addPairs(createMap(), objects) : undefined;
}

function createDecimal(
  unscaled: ValueNode | undefined,
  scale: number,
): ValueNode | undefined {
  if (unscaled?.kind !== 'number') return undefined;
  if (scale === 0) return createNumber(unscaled.text);
  if (!(scale > 0 && scale <= 64)) {
    return createNumber(`${unscaled.text}e${-scale}`);
  }
  const sign = unscaled.text.startsWith('-') ? '-' : '';
  const digits = unscaled.text.slice(sign.length).padStart(scale + 1, '0');
  return createNumber(
    `${sign}${digits.slice(0, -scale)}.${digits.slice(-scale)}`,
  );
}

function createUuid(halves: (ValueNode | undefined)[]): ValueNode | undefined {
  const texts = halves.map((half) => half?.text ?? '');
  if (!texts.every((text) => /^-?\d{1,19}$/.test(text))) return undefined;
  const hex = texts
    .map((text) => BigInt.asUintN(64, BigInt(text)).toString(16))
    .map((digits) => digits.padStart(16, '0'))
    .join('');
  return createLiteral(
    hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  );
}

/** `classes` runs from the topmost superclass down to `className`. */
export function createJavaObject(
  className: ByteString,
  classes: ClassData[],
): ValueNode {
  const object = createMap(className);
  let content: ValueNode | undefined;
  classes.forEach((data, classIndex) => {
    const classContent = content ? undefined : createContent(data);
    content ??= classContent;
    if (classContent || data.name === 'java.util.LinkedHashMap') return;
    addFields(object, data, classes.slice(classIndex + 1));
  });
  if (!content) return object;
  if (object.children.length > 0) {
    addEntry(object, createLiteral('(value)'), content);
    return object;
  }
  const annotation = content.annotation ?? className.replace(JDK_PACKAGE, '');
  return { ...content, annotation: asBytes(annotation) };
}

/** A field that a subclass hides is annotated with its own class. */
function addFields(
  object: MapNode,
  { name, fields, extras }: ClassData,
  subclasses: ClassData[],
): void {
  const hidingNames = new Set(subclasses.flatMap((data) => data.fields.keys));
  fields.children.forEach((child, index) => {
    const key = fields.keys[index] as ByteString;
    const isHidden = hidingNames.has(key);
    addEntry(object, isHidden ? createScalar('string', key, name) : key, child);
  });
  if (extras.length > 0) {
    addEntry(object, createLiteral('(written)'), createList(name, extras));
  }
}
