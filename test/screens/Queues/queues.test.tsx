import { screen } from '@testing-library/react-native';
import { createBullMqData } from '../../../dev/sample-data/bullMqData';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  submitField,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

beforeEach(() => server.runAll(createBullMqData()));

async function openEmails() {
  const app = await renderApp({ server });
  await openSection('Queues');
  await pressButton('Find queues');
  await pressButton(/^bull:emails/);
  return app;
}

test('lists the queue with the largest backlog first', async () => {
  await renderApp({ server });
  await openSection('Queues');

  await pressButton('Find queues');

  const [firstCard] = await screen.findAllByRole('button', { name: /Backlog/ });
  expect(firstCard).toHaveTextContent(/^bull:emails/);
});

test('a retry of one reason is running work, and reports its count', async () => {
  const { recorder } = await openEmails();
  await pressButton(/124 jobs/);
  await pressButton('Retry 124 jobs');
  await screen.findByText('Retry 124 jobs?');
  recorder.holdReplies('EVAL');

  await pressButton('Retry');
  await screen.findByRole('button', { name: 'Cancel' });
  await screen.findAllByText('Retrying jobs');
  await pressButton(/Switch server or database/);
  await pressButton('Disconnect');
  await screen.findByText(/The running change to a queue stops/);
  recorder.releaseReplies();

  await screen.findByText('124 jobs retried.');
  expect(await server.run('ZCARD', 'bull:emails:failed')).toBe(62);
});

test('a job shows its stack trace, and waits after its retry', async () => {
  await openEmails();
  await pressButton(/^#246/);
  await screen.findByText(/at sendMail/);

  await pressButton('Retry job');

  await screen.findByText('1 job retried.');
  await screen.findByText('Waiting');
});

test('an unknown version disables the retry, and says why', async () => {
  await server.run('HSET', 'bull:emails:meta', 'version', 'bullmq:9.0.0');
  await openEmails();

  await pressButton(/124 jobs/);

  await screen.findByText(/BullMQ 5 and 6 only/);
  expect(screen.getByRole('button', { name: 'Retry 124 jobs' })).toBeDisabled();
});

test('a job’s key under any prefix links to its queue', async () => {
  await renderApp({ server });
  await typeText('Pattern', 'billing:invoices:3');
  await submitField('Pattern');
  await pressButton('billing:invoices:3');

  await pressButton(/Open this key’s BullMQ queue/);

  await screen.findByRole('tab', { name: 'Completed 9' });
});
