import type { Page } from 'playwright-core';
import {
  openConnection,
  pressButton,
  waitForText,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import { openKey } from '../steps/keys';

const CART = 'cart:8f2c41';
const QUEUE = 'queue:exports';

async function watchKey(page: Page, keyName: string) {
  await openConnection(page);
  await openKey(page, keyName);
  await pressButton(page, 'Watch');
  await waitForText(page, 'Watching for changes');
}

export const scenarios: Scenario[] = [
  { screen: 'watch', state: 'idle', run: ({ page }) => watchKey(page, CART) },
  {
    screen: 'watch',
    state: 'changes',
    run: async ({ page, server, link }) => {
      link.setDelay(300);
      await watchKey(page, CART);
      await server.run('HSET', CART, 'currency', 'USD', 'voucher', 'WINTER10');
      await waitForText(page, '1 change so far');
      await server.run('EXPIRE', CART, 7200);
      await waitForText(page, '2 changes so far');
    },
  },
  {
    screen: 'watch',
    state: 'large-key',
    run: async ({ page, server }) => {
      await server.seedKeys(5000, (index) => ['RPUSH', QUEUE, `job-${index}`]);
      await watchKey(page, QUEUE);
      await server.run('LPOP', QUEUE);
      await waitForText(page, '1 change so far');
    },
  },
  {
    screen: 'watch',
    state: 'gone',
    run: async ({ page, server }) => {
      await watchKey(page, CART);
      await server.run('DEL', CART);
      await waitForText(page, '1 change so far');
    },
  },
];
