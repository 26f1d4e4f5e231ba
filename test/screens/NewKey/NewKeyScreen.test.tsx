import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

beforeEach(async () => {
  await renderApp({ server });
  await pressButton('New key');
  await typeText('Name', 'k');
});

async function saveKey() {
  await pressButton('Save');
  await screen.findByText('Key created');
}

it('creates a string with an empty value', async () => {
  await saveKey();

  expect(await server.run('EXISTS', 'k')).toBe(1);
  expect(await server.run('STRLEN', 'k')).toBe(0);
});

it('creates a key with a binary name from its escaped form', async () => {
  await fireEvent.press(screen.getAllByRole('switch', { name: 'Escaped' })[0]);
  await typeText('Name', '\\xac\\xedid');

  await saveKey();

  expect(await server.run('EXISTS', '\xac\xedid')).toBe(1);
});

it('creates a hash without its blank rows', async () => {
  await pressButton('Hash');
  await typeText('Field', 'a');
  await pressButton('Add field');
  await pressButton('Add field');
  await typeText('Field 3', 'b');
  await typeText('Value 3', '2');

  await saveKey();

  expect(await server.run('HGETALL', 'k')).toEqual(['a', '', 'b', '2']);
});

it('keeps the other elements of a list when a row is removed', async () => {
  await pressButton('List');
  await typeText('Value', 'a');
  await pressButton('Add element');
  await typeText('Value 2', 'b');
  await pressButton('Remove row 1');

  await saveKey();

  expect(await server.run('LRANGE', 'k', 0, -1)).toEqual(['b']);
});

it('keeps the value when the type is switched and back', async () => {
  await typeText('Value', 'typed');

  await pressButton('Hash');
  await pressButton('String');

  expect(screen.getByDisplayValue('typed')).toBeOnTheScreen();
});

it('offers no JSON type without the module', () => {
  expect(screen.queryByRole('button', { name: 'JSON' })).toBeNull();
});

it('refuses a member that appears twice', async () => {
  await pressButton('Set');
  await typeText('Member', 'a');
  await pressButton('Add member');
  await typeText('Member 2', 'a');

  await pressButton('Save');

  await screen.findByText('This member is already in the list.');
  expect(await server.run('EXISTS', 'k')).toBe(0);
});

it('creates a sorted set with its score', async () => {
  await pressButton('Sorted set');
  await typeText('Member', 'a');
  await typeText('Score', ' 1.5 ');

  await saveKey();

  expect(await server.run('ZSCORE', 'k', 'a')).toBe('1.5');
});

it('shows an error beside the name of an existing key, and keeps the input', async () => {
  await server.run('SET', 'k', 'old');
  await typeText('Value', 'new');

  await pressButton('Save');

  await screen.findByHintText('A key with this name already exists.');
  expect(screen.getByDisplayValue('new')).toBeOnTheScreen();
  expect(await server.run('GET', 'k')).toBe('old');
});

it('asks before leaving with input', async () => {
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
