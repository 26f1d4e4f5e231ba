import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../dev/waitUntil';
import {
  countMatches,
  deleteMatches,
  findStat,
} from '../screens/Bulk/bulkActions';
import { setUpAppState } from '../support/deviceEvents';
import { installPhoneTimers } from '../support/installPhoneTimers';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const setAppState = setUpAppState();

async function openBulk(keyCount: number) {
  await server.seedKeys(keyCount, (index) => ['SET', `tmp:${index}`, 'x']);
  const timers = installPhoneTimers();
  const app = await renderApp({ server });
  await openSection('Bulk');
  return { ...app, timers };
}

test('the tests lack what Hermes lacks', () => {
  expect([[].toSorted, Intl.PluralRules, globalThis.crypto]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a scan waits for no timer, each of which would cost a frame', async () => {
  const { timers } = await openBulk(20_000);
  await typeText('Pattern', 'tmp:*');
  timers.pause();

  await pressButton('Count');

  await waitUntil(() =>
    screen.queryByRole('button', { name: 'Delete 20,000 keys' }),
  );
  timers.resume();
  expect(await screen.findByText(/match in db/)).toBeOnTheScreen();
});

test('a job that Android paused with its timers resumes with true counts', async () => {
  const { timers, recorder } = await openBulk(1200);
  await countMatches('tmp:*');
  recorder.holdReplies('UNLINK');
  await deleteMatches('tmp:*');
  await waitUntil(() => recorder.commandNames.includes('UNLINK'));

  await setAppState('background');
  timers.pause();
  recorder.releaseReplies();
  await waitUntil(async () => (await server.run('DBSIZE')) !== 1200);
  timers.resume();
  await setAppState('active');

  expect(await findStat('1,200', 'deleted')).toBeOnTheScreen();
  expect(await server.run('DBSIZE')).toBe(0);
});
