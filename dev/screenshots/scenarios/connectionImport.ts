import { exportConnections } from '../../../src/lib/connectionList/exportConnections';
import { expandConnectionSeed } from '../../AppSeed';
import { waitForText } from '../../browser/pageActions';
import type { Scenario } from '../Scenario';
import {
  importFile,
  MARKED_CONNECTIONS,
  openImport,
} from '../steps/connections';

const exportText = exportConnections(
  MARKED_CONNECTIONS.map((seed) => expandConnectionSeed(seed).connection),
);

const importScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'empty', run: ({ page }) => openImport(page) },
  {
    state: 'damaged',
    run: async ({ page }) => {
      await openImport(page, exportText.slice(0, 400));
      await waitForText(page, 'cut short');
    },
  },
  { state: 'file', run: ({ page }) => importFile(page, 'another-rdm.ano') },
  {
    state: 'url-list',
    run: async ({ page }) => {
      const urls = [
        'rediss://cache.example?ssl_cert_reqs=none&proxy=gateway',
        'redis://queue.example/2',
        'redis://flags.example/20',
      ];
      await openImport(page, urls.join('\n'));
      await waitForText(page, '2 connections to add');
    },
  },
  {
    state: 'preview',
    prepare: ({ connections }) => ({
      connections: [...connections.slice(0, 2), ...MARKED_CONNECTIONS.slice(4)],
    }),
    run: ({ page }) => openImport(page, exportText),
  },
];

export const scenarios: Scenario[] = importScenarios.map((item) => ({
  ...item,
  screen: 'import-connections',
}));
