import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntil } from '../../../dev/waitUntil';
import { createConnectionSeed } from '../../support/createConnectionSeed';
import { renderApp } from '../../support/renderApp';
import {
  openConnection,
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { countMatches, deleteMatches, findStat } from './bulkActions';

const server = setUpServer();

async function openCountedBulk(connection = {}) {
  await server.seedKeys(1200, (index) => ['SET', `tmp:${index}`, 'x']);
  const otherConnection = createConnectionSeed(server, {
    name: 'Other',
    dbIndex: 1,
  });
  const app = await renderApp({
    server,
    connection,
    connections: [otherConnection],
  });
  await openSection('Bulk');
  await countMatches('tmp:*');
  return app;
}

/** Starts a deletion whose first batch has run but is not answered. */
async function startHeldDeletion() {
  const app = await openCountedBulk();
  app.recorder.holdReplies('UNLINK');
  await deleteMatches('tmp:*');
  await waitUntil(async () => (await server.run('DBSIZE')) === 700);
  return app;
}

const queryDeleteButton = () =>
  screen.queryByRole('button', { name: 'Delete 1,200 keys' });

test('an empty pattern shows an error instead of a count', async () => {
  await renderApp({ server });
  await openSection('Bulk');

  await pressButton('Count');

  expect(await screen.findByText(/^Enter a pattern/)).toBeOnTheScreen();
});

test('changing the pattern discards the count', async () => {
  await openCountedBulk();

  await typeText('Pattern', 'tmp:1*');

  expect(queryDeleteButton()).toBeNull();
});

test('switching the connection discards the count', async () => {
  await openCountedBulk();

  await openConnection('Other');
  await openSection('Bulk');

  expect(await screen.findByText('Delete by pattern')).toBeOnTheScreen();
  expect(queryDeleteButton()).toBeNull();
});

test('a read-only connection can count but not delete', async () => {
  await openCountedBulk({ isReadOnly: true });

  expect(queryDeleteButton()).toBeDisabled();
});

test('Cancel stops after the current batch, and the rest is recounted', async () => {
  const { recorder } = await startHeldDeletion();

  await pressButton('Cancel');
  recorder.releaseReplies();

  expect(await screen.findByText('Delete cancelled')).toBeOnTheScreen();
  expect(await findStat('500', 'deleted')).toBeOnTheScreen();
  expect(await findStat('700', 'keys match in db 0')).toBeOnTheScreen();
});

test('the drawer shows a running job on another screen, and opens it', async () => {
  await startHeldDeletion();
  await openSection('Settings');

  await openSection('Deleting keys, 0 of 1,200');

  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeEnabled();
});

test('a job finishes while another screen is open, and says so', async () => {
  const { recorder } = await startHeldDeletion();
  await openSection('Settings');

  recorder.releaseReplies();

  expect(
    await screen.findByText('Delete finished: 1,200 deleted'),
  ).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a drop ends the job with its unknown and unsent keys', async () => {
  const { recorder } = await startHeldDeletion();

  recorder.dropSockets();

  expect(await findStat('500', 'outcome unknown')).toBeOnTheScreen();
  expect(await findStat('700', 'not sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('the result of a job that a switch stopped names its connection', async () => {
  const { recorder } = await startHeldDeletion();

  await openSection('Other');
  await pressButton('Switch');
  recorder.releaseReplies();
  await screen.findAllByLabelText('Other · db 1');
  await openSection('Bulk');

  expect(await screen.findByText(/^You switched/)).toBeOnTheScreen();
  expect(
    screen.getByText(/result is from Test server · db 0/),
  ).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(700);
});

test('Set TTL can skip the keys that have one', async () => {
  await openCountedBulk();
  await server.run('EXPIRE', 'tmp:0', 600);
  await pressTab('Set TTL');
  await typeText('TTL in seconds', '7200');
  await fireEvent.press(
    screen.getByRole('switch', { name: 'Only keys without a TTL' }),
  );

  await pressButton('Set TTL on 1,200 keys');
  await pressButton('Set TTL');

  expect(await findStat('1,199', 'given a TTL')).toBeOnTheScreen();
  expect(await server.run('TTL', 'tmp:0')).toBeLessThanOrEqual(600);
  expect(await server.run('TTL', 'tmp:1')).toBeGreaterThan(7000);
});
