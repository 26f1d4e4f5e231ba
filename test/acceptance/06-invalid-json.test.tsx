import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/screenActions';
import { setUpJsonServer } from '../support/setUpServer';

const server = setUpJsonServer();

async function submitJsonKey(json: string) {
  await renderApp({ server });
  await pressButton('New key');
  await typeText('Name', 'b:1');
  await pressButton('JSON');
  await typeText('Value', json);
  await pressButton('Save');
}

it('blocks a new JSON key with a parse error', async () => {
  await submitJsonKey('{"b":1');

  await screen.findByText('Line 1, column 7: expected a comma or }');
  expect(await server.run('EXISTS', 'b:1')).toBe(0);
});

it('creates the key once the error is fixed', async () => {
  await submitJsonKey('{"b":1');

  await typeText('Value', '{"b":1}');
  await pressButton('Save');

  await screen.findByText('Key created');
  expect(await server.run('JSON.GET', 'b:1')).toBe('{"b":1}');
});
