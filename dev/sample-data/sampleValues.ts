import { createHash } from 'node:crypto';
import { encodeUtf8 } from '../../src/lib/bytes/byteString';
import type { Command } from '../../src/lib/resp/encodeCommands';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const CUSTOMERS = [
  { name: 'Ada', city: 'Zürich', locale: 'de-CH' },
  { name: 'Mateo', city: 'València', locale: 'es-ES' },
  { name: 'Ingrid', city: 'Malmö', locale: 'sv-SE' },
  { name: 'Yuki', city: '札幌', locale: 'ja-JP' },
  { name: 'Amara', city: 'Lagos', locale: 'en-NG' },
  { name: 'Noor', city: 'Utrecht', locale: 'nl-NL' },
  { name: 'Tomasz', city: 'Łódź', locale: 'pl-PL' },
];
const MATERIALS = ['Merino', 'Canvas', 'Linen', 'Waxed cotton', 'Fleece'];
const ARTICLES = ['scarf', 'backpack', 'overshirt', 'cap', 'tote', 'jacket'];

export const ORDER_STATES = ['paid', 'shipped', 'paid', 'refunded', 'packed'];

/** Cycles through `options`. */
export function pickItem<Item>(options: Item[], index: number): Item {
  return options[index % options.length] as Item;
}

export function mapRange<Item>(
  count: number,
  createItems: (index: number) => Item[],
): Item[] {
  return Array.from({ length: count }, (_, index) => createItems(index)).flat();
}

/** A hexadecimal id that looks random and is the same in every run. */
export function createHexId(index: number, length: number): string {
  return createHash('sha256').update(`${index}`).digest('hex').slice(0, length);
}

export function encodeJson(value: unknown): string {
  return encodeUtf8(JSON.stringify(value));
}

export function createHashCommand(
  key: string,
  fields: Record<string, string | number>,
): Command {
  const fieldsAndValues = Object.entries(fields).flat();
  return ['HSET', key, ...fieldsAndValues.map((part) => encodeUtf8(`${part}`))];
}

export function getCustomer(index: number) {
  return pickItem(CUSTOMERS, index);
}

export function createProduct(id: number) {
  return {
    id,
    sku: `A-${id}`,
    name: `${pickItem(MATERIALS, id)} ${pickItem(ARTICLES, id)}`,
    price: { amount: 1990 + ((id * 37) % 120) * 100, currency: 'EUR' },
    inStock: id % 9 !== 0,
    sizes: ['S', 'M', 'L'],
    discontinuedAt: null,
  };
}
