import { encode as encodeMessagePack } from '@msgpack/msgpack';
import { gzipSync } from 'node:zlib';
import { encodeUtf8, fromUint8Array } from '../../src/lib/bytes/byteString';
import type { Command } from '../../src/lib/resp/encodeCommands';
import { createEncodedValues } from './encodedValues';
import {
  createHashCommand,
  createHexId,
  createProduct,
  DAY,
  encodeJson,
  getCustomer,
  HOUR,
  mapRange,
  MINUTE,
  ORDER_STATES,
  pickItem,
} from './sampleValues';

const FIRST_ID = 1001;
const FIRST_ORDER_ID = 77_060;
const ORDER_COUNT = 250;
const ORDER_INTERVAL_MS = 47_000;

function createCart(id: string, index: number): Command[] {
  return [
    createHashCommand(`cart:${id}`, {
      customer_id: FIRST_ID + index,
      currency: 'EUR',
      items: `[{"sku":"A-${1042 + index}","qty":2},{"sku":"B-2210","qty":1}]`,
      total_cents: 12_980 + index * 35,
      coupon: 'WINTER27',
      ship_to: getCustomer(index).city,
      updated_at: '2027-01-10T09:40:12Z',
    }),
    ['EXPIRE', `cart:${id}`, 29 * MINUTE + 12 + index * 211],
  ];
}

function createUser(index: number): Command {
  const { name, city, locale } = getCustomer(index);
  return createHashCommand(`user:${FIRST_ID + index}`, {
    name,
    plan: pickItem(['pro', 'free', 'free'], index),
    email: `${name.toLowerCase()}${index}@shop.example`,
    city,
    locale,
  });
}

function createStrings(): Command[] {
  const catalog = mapRange(9000, (index) => [createProduct(FIRST_ID + index)]);
  const homePage = JSON.stringify({ featured: catalog.slice(0, 12) });
  return [
    ...catalog
      .slice(0, 1250)
      .map((product) => [
        ...['SET', `cache:product:${product.id}`, encodeJson(product)],
        ...['EX', 5 * MINUTE + ((product.id * 613) % (12 * HOUR))],
      ]),
    ...mapRange(600, (index) => [
      ['SET', `stock:A-${FIRST_ID + index}`, (index * 7) % 140],
    ]),
    ...mapRange(3, (index) => [
      [
        'SET',
        `lock:order:${77_310 - index}`,
        'worker-2',
        'EX',
        45 + index * 90,
      ],
    ]),
    ['SET', 'cache:catalog:export', encodeJson(catalog), 'EX', DAY],
    ['SET', 'cache:page:home', fromUint8Array(gzipSync(homePage)), 'EX', DAY],
    [
      'SET',
      'cache:recommendations:1001',
      fromUint8Array(encodeMessagePack(catalog.slice(40, 44))),
    ],
    ...createEncodedValues(),
    ['SET', 'rate:\x00\xff\x1c', '\x00\x00\x00\x2a\x9f\x80', 'EX', HOUR],
    ['SET', encodeUtf8('cache:search:größe 42'), '[1042,2210]', 'EX', HOUR],
    ['SET', 'banner:home', encodeUtf8('Winter sale ❄️\nUp to 40% off')],
    ['SET', 'counter:visits', 48_213],
    [
      'SET',
      'cache:report:revenue:by-region:eu-west:by-channel:mobile-app:2027-01-10:hourly',
      '{"total":1289400,"orders":312}',
    ],
  ];
}

function createCollections(): Command[] {
  const createMembers = (count: number) =>
    mapRange(count, (index) => [`user:${FIRST_ID + index}`]);
  return [
    ...createCart('8f2c41', 0),
    ...mapRange(450, (index) => createCart(createHexId(index, 6), index + 1)),
    ...mapRange(600, (index) => [createUser(index)]),
    ...mapRange(250, (index) => [
      [
        ...['SADD', `tags:product:${FIRST_ID + index}`, 'winter', 'unisex'],
        pickItem(['organic', 'sale', 'new', 'bestseller'], index),
      ],
    ]),
    ...mapRange(200, (index) => [
      ['RPUSH', `viewed:user:${FIRST_ID + index}`, 1042, 2210, 1100 + index],
    ]),
    ...mapRange(60, (index) => [
      [
        ...['ZADD', `related:product:${FIRST_ID + index}`],
        ...[0.92, 'A-1042', 0.75, 'B-2210', 0.5, `A-${1200 + index}`],
      ],
    ]),
    ...mapRange(2500, (index) => [
      ['HSET', 'index:products', `A-${FIRST_ID + index}`, FIRST_ID + index],
    ]),
    ['SADD', 'online:eu', ...createMembers(850)],
  ];
}

export function createEmailQueue(key: string, length: number): Command[] {
  return mapRange(length, (index) => {
    const job = {
      template: pickItem(['receipt', 'shipped', 'welcome', 'restock'], index),
      to: `${getCustomer(index).name.toLowerCase()}${index}@shop.example`,
      order: FIRST_ORDER_ID + index,
    };
    return [['RPUSH', key, encodeJson(job)]];
  });
}

export function createLeaderboard(key: string, size: number): Command[] {
  const scoresAndMembers = mapRange(size, (index) => [
    120 + ((index * 7919) % 98_000) / 2,
    `${getCustomer(index).name.toLowerCase()}_${FIRST_ID + index}`,
  ]);
  return [
    ['ZADD', key, ...scoresAndMembers],
    ['EXPIRE', key, 3 * DAY + 5 * HOUR],
  ];
}

/** A stream whose groups have pending entries and lag. */
function createOrderStream(key: string): Command[] {
  const startMs = Date.now() - ORDER_COUNT * ORDER_INTERVAL_MS;
  const readEntries = (group: string, consumer: string, count: number) => [
    ...['XREADGROUP', 'GROUP', group, consumer],
    ...['COUNT', count, 'STREAMS', key, '>'],
  ];
  return [
    ...mapRange(ORDER_COUNT, (index) => [
      [
        ...['XADD', key, `${startMs + index * ORDER_INTERVAL_MS}-0`],
        ...['order', FIRST_ORDER_ID + index],
        ...['state', pickItem(ORDER_STATES, index)],
        ...['total_cents', 2490 + ((index * 731) % 18_000)],
      ],
    ]),
    ['XGROUP', 'CREATE', key, 'fulfillment', 0],
    ['XGROUP', 'CREATE', key, 'billing', '$'],
    readEntries('fulfillment', 'worker-1', 8),
    readEntries('fulfillment', 'worker-2', 4),
  ];
}

/** A shop's cache, with every core type. */
export function createCheckoutData(): Command[] {
  return [
    ...createStrings(),
    ...createCollections(),
    ...createEmailQueue('queue:emails', 1340),
    ...createLeaderboard('leaderboard:weekly', 5000),
    ...createOrderStream('events:orders'),
  ];
}
