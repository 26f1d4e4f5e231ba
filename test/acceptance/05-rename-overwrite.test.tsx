import { screen } from '@testing-library/react-native';
import { openKeyDetail } from '../support/openKeyDetail';
import { pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function renameOntoExistingKey() {
  await server.run('MSET', 'a:1', 'one', 'a:2', 'two');
  await openKeyDetail('a:1', { server });
  await pressButton('Rename');
  await typeText('New name', 'a:2');
  await pressButton('Rename');
  await screen.findByRole('heading', { name: 'Overwrite the existing key?' });
}

test('confirming the overwrite prompt leaves only the new name', async () => {
  await renameOntoExistingKey();

  await pressButton('Overwrite');
  await screen.findByText('Renamed to a:2');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'a:2' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'a:1' })).toBeNull();
  expect(await server.run('MGET', 'a:1', 'a:2')).toEqual([null, 'one']);
});

test('cancelling the overwrite prompt changes neither key', async () => {
  await renameOntoExistingKey();

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Rename', disabled: false });
  expect(screen.getByLabelText('New name')).toHaveDisplayValue('a:2');
  expect(await server.run('MGET', 'a:1', 'a:2')).toEqual(['one', 'two']);
});
