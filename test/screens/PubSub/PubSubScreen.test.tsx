import { fireEvent, screen } from '@testing-library/react-native';
import { AdminClient } from '../../../dev/server/AdminClient';
import { setUpAppState } from '../../support/deviceEvents';
import { publishFromBar, renderSubscribed } from '../../support/pubSubActions';
import {
  openSection,
  pressButton,
  typeText,
} from '../../support/screenActions';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
setUpAppState();

async function receiveMessage(channel: string, payload: string) {
  await server.run('PUBLISH', channel, payload);
  await screen.findByText(payload);
}

test('a database switch keeps the feed, and marks the gap', async () => {
  await renderSubscribed('*', { server });
  await receiveMessage('news', 'before the switch');

  await pressButton('Open menu');
  await pressButton(/change database/);
  await pressButton('db 3');
  await screen.findByLabelText('Test server · db 3');
  await openSection('Pub/Sub');

  expect(await screen.findByText(/^Reconnected/)).toBeOnTheScreen();
  expect(screen.getByText('before the switch')).toBeOnTheScreen();
});

test('messages that arrive on another screen are in the feed afterwards', async () => {
  await renderSubscribed('*', { server });
  await openSection('CLI');
  await screen.findByRole('heading', { name: 'CLI' });

  await server.run('PUBLISH', 'news', 'while away');
  await openSection('Pub/Sub');

  expect(await screen.findByText('while away')).toBeOnTheScreen();
});

test('Pause holds messages back until Resume', async () => {
  await renderSubscribed('*', { server });
  await pressButton('Pause');

  await server.run('PUBLISH', 'news', 'held');
  await screen.findByText('Paused · 1 waiting');
  expect(screen.queryByText('held')).toBeNull();
  await pressButton('Resume');

  expect(await screen.findByText('held')).toBeOnTheScreen();
});

test('the feed holds still while it is scrolled, and offers the new messages', async () => {
  await renderSubscribed('*', { server });
  await receiveMessage('news', 'first');
  await fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 40 },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await server.run('PUBLISH', 'news', 'second');
  await screen.findByText('1 new message');
  expect(screen.queryByText('second')).toBeNull();
  await pressButton('1 new message');

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a reconnect restores the subscription and marks the gap', async () => {
  const app = await renderSubscribed('*', { server });

  app.recorder.dropSockets();

  expect(await screen.findByText(/^Reconnected\./)).toBeOnTheScreen();
  await receiveMessage('news', 'after the gap');
});

test('a burst leaves feedCap messages and says how many were dropped', async () => {
  await renderSubscribed('*', { server, settings: { feedCap: 100 } });

  await server.seedKeys(50_000, (index) => ['PUBLISH', 'burst', `m${index}`]);

  expect(await screen.findByText('49,900 dropped')).toBeOnTheScreen();
  expect(screen.getByText('100 messages')).toBeOnTheScreen();
  expect(screen.getByText('m49999')).toBeOnTheScreen();
});

test('the filter hides the messages that do not match', async () => {
  await renderSubscribed('*', { server });
  await receiveMessage('orders', 'paid');
  await receiveMessage('orders', 'shipped');

  await pressButton('Open filter');
  await typeText('Filter messages', 'PAID');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
  expect(screen.queryByText('shipped')).toBeNull();
});

test('a keyspace subscription says that notifications are off', async () => {
  await renderSubscribed('__keyspace@0__:*', { server });

  expect(
    await screen.findByText('Keyspace notifications are off'),
  ).toBeOnTheScreen();
});

test('a long channel name shows its end', async () => {
  await renderSubscribed('*', { server });

  await receiveMessage(`${'x'.repeat(500)}:7`, 'hi');

  expect(screen.getByText(/x…x+:7$/)).toBeOnTheScreen();
});

test('a row opens in the value viewer', async () => {
  await renderSubscribed('*', { server });
  await receiveMessage('orders', '{"id":7}');

  await pressButton(/^orders/);

  expect(
    await screen.findByRole('heading', { name: 'orders' }),
  ).toBeOnTheScreen();
});

test('the Add sheet subscribes to an active channel with one tap', async () => {
  const otherClient = new AdminClient(server);
  await otherClient.run('SUBSCRIBE', 'deploys');
  await renderSubscribed('news.*', { server });

  await pressButton('Add');
  await pressButton('Subscribe to deploys');

  expect(
    await screen.findByRole('button', { name: 'Unsubscribe from deploys' }),
  ).toBeOnTheScreen();
  otherClient.close();
});

test('publishing on production asks first', async () => {
  const app = await renderSubscribed('*', {
    server,
    connection: { group: 'production' },
  });

  await publishFromBar('news', 'hi');
  await screen.findByText('Publish this message?');
  expect(app.recorder.commandNames).not.toContain('PUBLISH');
  await pressButton('Publish message');

  expect(
    await screen.findByText('Delivered to 1 subscribers'),
  ).toBeOnTheScreen();
});

test('a denied publish shows the server’s reason and keeps the message', async () => {
  const connection = await server.createUser('~* &* +@all -publish');
  await renderSubscribed('*', { server, connection });

  await publishFromBar('news', 'keep me');

  expect(await screen.findByText(/^NOPERM/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('keep me');
});

describe('in a cluster', () => {
  const cluster = setUpCluster();

  test('the subscriber count is explained as one node’s', async () => {
    await renderSubscribed('*', { server: cluster });

    await publishFromBar('news', 'hi');

    expect(await screen.findByText(/On one node/)).toBeOnTheScreen();
  });
});
