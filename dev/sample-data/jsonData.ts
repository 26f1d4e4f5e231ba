import type { Command } from '../../src/lib/resp/encodeCommands';
import { createProduct, DAY, encodeJson, mapRange } from './sampleValues';

/** Text, since JSON.stringify would alter `id` and `fee`. */
const CHECKOUT_CONFIG =
  '{"id":9007199254740993,"name":"Express checkout","enabled":true,"regions":["eu-west","us-east"],"fee":1.50,"retries":3}';

const SHIPPING_CONFIG = {
  freeAbove: { amount: 7500, currency: 'EUR' },
  carriers: [
    { name: 'Post', days: [2, 4], tracking: true },
    { name: 'Bike courier', days: [0, 1], cities: ['Zürich', 'Utrecht'] },
  ],
  pausedUntil: null,
};

export function createJsonData(): Command[] {
  return [
    ['JSON.SET', 'config:checkout', '$', CHECKOUT_CONFIG],
    ['JSON.SET', 'config:shipping', '$', encodeJson(SHIPPING_CONFIG)],
    ['SET', 'config:revision', 218],
    ...mapRange(40, (index) => {
      const key = `product:${1030 + index}`;
      return [
        ['JSON.SET', key, '$', encodeJson(createProduct(1030 + index))],
        ['EXPIRE', key, DAY + index * 3000],
      ];
    }),
  ];
}
