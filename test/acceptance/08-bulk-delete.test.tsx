import { screen } from '@testing-library/react-native';
import { countMatches, findStat } from '../screens/Bulk/bulkActions';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('deleting 1,200 keys by pattern shows the count, needs the typed pattern and recounts to 0', async () => {
  await server.seedKeys(1200, (index) => ['SET', `tmp:${index}`, 'x']);
  await server.run('SET', 'keep', 'x');
  await renderApp({ server });
  await openSection('Bulk');

  await countMatches('tmp:*');
  expect(await findStat('1,200', 'keys match in db 0')).toBeOnTheScreen();

  await pressButton('Delete 1,200 keys');
  await typeText('Confirmation', 'tmp:');
  expect(
    screen.getByRole('button', { name: 'Delete 1,200 keys' }),
  ).toBeDisabled();

  await typeText('Confirmation', 'tmp:*');
  await pressButton('Delete 1,200 keys');
  expect(await findStat('1,200', 'deleted')).toBeOnTheScreen();
  expect(await findStat('0', 'keys match in db 0')).toBeOnTheScreen();
  expect(await server.run('KEYS', '*')).toEqual(['keep']);
});
