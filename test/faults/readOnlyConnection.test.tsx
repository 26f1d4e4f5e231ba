import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openSection } from '../support/screenActions';
import {
  countInBulk,
  countInBulkTtl,
  editField,
  editParameter,
  listWrites,
  openClient,
  openKey,
  openKeyMenu,
  publishMessage,
  runInBulk,
  runInCli,
  selectKey,
  server,
} from './writeSteps';

describe('a read-only connection sends no write from', () => {
  const connection = { isReadOnly: true };

  test.each([
    ['a selection', selectKey, ['Delete', 'Set TTL']],
    ['the key list', () => screen.findByText('text'), ['New key']],
    ['Key Detail', () => openKey('hash'), ['Rename', 'TTL', 'Delete', 'Add']],
    ['the key menu', openKeyMenu, ['Duplicate key']],
    ['the field editor', editField, ['Save', 'Delete']],
    ['Bulk delete', countInBulk, ['Delete 1 key']],
    ['Bulk TTL', countInBulkTtl, ['Set TTL on 1 key']],
    ['the Server overview', () => openSection('Server'), ['Flush DB']],
    ['the client list', openClient, ['Kill client']],
    ['the configuration', editParameter, ['Save']],
  ])(
    '%s, whose controls are disabled',
    async (_name, openScreen, buttonNames) => {
      const { recorder } = await renderApp({ server, connection });

      await openScreen();

      for (const name of buttonNames) {
        expect(await screen.findByRole('button', { name })).toBeDisabled();
      }
      expect(listWrites(recorder)).toEqual([]);
    },
  );

  test('a string, which has no editor', async () => {
    const { recorder } = await renderApp({ server, connection });

    await openKey('text');

    expect(screen.queryByLabelText('Value')).toBeNull();
    expect(listWrites(recorder)).toEqual([]);
  });

  test.each([
    ['the CLI', runInCli],
    ['Bulk commands', runInBulk],
    ['Publish', publishMessage],
  ])('%s, which says why', async (_name, submitWrite) => {
    const { recorder } = await renderApp({ server, connection });

    await submitWrite();

    await screen.findByText(/is read-only/);
    expect(listWrites(recorder)).toEqual([]);
  });
});
