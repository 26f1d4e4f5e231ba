import {
  openConnection,
  openSection,
  pressButton,
  waitForText,
} from '../../dev/browser/pageActions';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { setUpServer } from '../support/setUpServer';
import { setUpPreview } from './setUpPreview';

const server = setUpServer();
const preview = setUpPreview();

async function openFocusedCli() {
  const connection = createConnectionSeed(server);
  const page = await preview.openPage({ connections: [connection] });
  await openConnection(page, connection.name);
  await openSection(page, 'CLI');
  await page.getByRole('textbox', { name: 'Command' }).click();
  return page;
}

test('a symbol key inserts at the cursor, and Enter runs the line', async () => {
  const page = await openFocusedCli();
  await page.keyboard.type('INCR ac');
  await page.keyboard.press('ArrowLeft');

  await pressButton(page, 'Insert :');
  await page.keyboard.type('b');
  await page.keyboard.press('Enter');

  await waitForText(page, '(integer) 1');
  expect(await server.run('KEYS', '*')).toEqual(['a:bc']);
});

test('pasted lines are not joined into one command, and open in Bulk', async () => {
  await server.run('MSET', 'a', 1, 'b', 2);
  const page = await openFocusedCli();

  await page.keyboard.insertText('DEL a\r\nGET b');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Open Bulk');

  const batchField = page.getByRole('textbox', { name: /^Commands/ });
  expect(await batchField.inputValue()).toBe('DEL a\nGET b');
  expect(await server.run('DBSIZE')).toBe(2);
});
