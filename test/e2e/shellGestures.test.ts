import { swipeBetween, swipeElement } from '../../dev/browser/gestures';
import { openSection, pressButton } from '../../dev/browser/pageActions';
import { setUpPreview } from './setUpPreview';

const preview = setUpPreview();

test('a swipe from the left edge opens the drawer', async () => {
  const page = await preview.openPage({ connections: [] });
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  await swipeBetween(page, { x: 20, y: 200 }, { x: 300, y: 200 });
  await page.getByRole('navigation').waitFor();
  expect(await page.getByRole('button', { name: 'Settings' }).count()).toBe(1);
});

test('a swipe to the left closes the drawer', async () => {
  const page = await preview.openPage({ connections: [] });
  await pressButton(page, 'Open menu');
  await swipeBetween(page, { x: 290, y: 700 }, { x: 10, y: 700 });
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  expect(await page.getByRole('navigation').count()).toBe(0);
});

test('a swipe down dismisses a sheet', async () => {
  const page = await preview.openPage({ connections: [] });
  await openSection(page, 'Settings');
  await pressButton(page, /^Feed cap/);
  const title = page.getByRole('heading', { name: 'Feed cap' });
  // Hovering waits until the sheet has stopped moving.
  await title.hover();
  await swipeElement(title, { y: 200 });
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('a swipe on a connection offers Edit, Duplicate and Delete', async () => {
  const page = await preview.openPage({
    connections: [{ name: 'Cache', host: '127.0.0.1', port: 1 }],
  });
  await swipeElement(page.getByRole('button', { name: /^Cache,/ }), {
    x: -150,
  });
  const actions = page.getByRole('button', {
    name: /^(Edit|Duplicate|Delete)$/,
  });
  await actions.last().waitFor();
  expect(await actions.allTextContents()).toEqual([
    'Edit',
    'Duplicate',
    'Delete',
  ]);
});
