import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const findRow = (name: string) => screen.findByRole('button', { name });

async function selectTwoOfThreeKeys() {
  await server.run('MSET', 'a', 1, 'b', 2, 'c', 3);
  await renderApp({ server });
  await fireEvent(await findRow('a'), 'longPress');
  await pressButton('b');
  await screen.findByText('2 selected');
}

test('Delete removes the selected keys from the server and the list', async () => {
  await selectTwoOfThreeKeys();

  await pressButton('Delete');
  await screen.findByText('Delete 2 keys?');
  await pressButton('Delete');

  expect(await screen.findByText('1 key')).toBeOnTheScreen();
  expect(await server.run('KEYS', '*')).toEqual(['c']);
});

test('Set TTL gives only the selected keys an expiry, which their rows show', async () => {
  await selectTwoOfThreeKeys();

  await pressButton('Set TTL');
  await typeText('TTL in seconds', '7500');
  await pressButton('Set TTL');

  expect(
    await within(await findRow('a')).findByText(/^2h [45]m$/),
  ).toBeOnTheScreen();
  expect(await server.run('TTL', 'b')).toBeGreaterThan(0);
  expect(await server.run('TTL', 'c')).toBe(-1);
});

test('a blank TTL is offered as its removal, and asks first', async () => {
  await selectTwoOfThreeKeys();
  await server.run('EXPIRE', 'a', 600);
  await pressButton('Set TTL');

  await pressButton('Remove TTL');

  await screen.findByText('Remove the TTL from 2 keys?');
  expect(await server.run('TTL', 'a')).toBeGreaterThan(0);
});

test('a read-only connection cannot delete a selection', async () => {
  await server.run('SET', 'a', 1);
  await renderApp({ server, connection: { isReadOnly: true } });

  await fireEvent(await findRow('a'), 'accessibilityAction', {
    nativeEvent: { actionName: 'select' },
  });

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('Copy or export opens Transfer with the selected keys', async () => {
  await selectTwoOfThreeKeys();

  await pressButton('Copy or export');

  expect(await screen.findByText('2 selected keys')).toBeOnTheScreen();
});
