import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runRowAction } from '../support/connectionActions';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';
import { setWindowSize } from '../support/setWindowSize';

const server = setUpServer();
const DRAFT = 'draft:1';

/** A tablet, so that the drawer is reachable from the form. */
async function startDraft() {
  setWindowSize('tablet');
  const other = createConnectionSeed(server, { name: 'Other' });
  const app = await renderApp({ server, connections: [other] });
  await pressButton('New key');
  await typeText('Name', DRAFT);
  return app;
}

const waitForText = (text: string) =>
  waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());

test.each([
  ['Back', () => pressButton('Back')],
  ['another section', () => openSection('Settings')],
  ['another connection', () => openSection('Other')],
])('leaving a draft by %s asks first', async (_name, leave) => {
  await startDraft();
  await leave();
  await pressButton('Keep editing');
  expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
});

test('discarding a draft continues to the chosen section', async () => {
  await startDraft();
  await openSection('Settings');
  await pressButton('Discard');
  await waitForText('App lock');
});

test('discarding a draft for another database asks only once', async () => {
  await startDraft();
  await pressButton(/change database/);
  await pressButton('db 3');
  await pressButton('Switch');
  expect(await screen.findByLabelText('Test server · db 3')).toBeOnTheScreen();
});

test('a draft survives the change from permanent to sliding drawer', async () => {
  await startDraft();
  await act(() => setWindowSize('phone'));
  expect(screen.getByDisplayValue(DRAFT)).toBeOnTheScreen();
});

test('a draft in a dialog survives its change to a bottom sheet', async () => {
  setWindowSize('tablet');
  await renderApp();
  await openSection('Settings');
  await pressButton(/Feed cap/);
  await typeText('Feed cap', '2500');
  await act(() => setWindowSize('phone'));
  expect(screen.getByDisplayValue('2500')).toBeOnTheScreen();
});

describe('discarding an edit of the active connection asks once', () => {
  beforeEach(async () => {
    setWindowSize('tablet');
    const other = createConnectionSeed(server, { name: 'Other' });
    await renderApp({ server, connections: [other] });
    await openSection('All connections');
    await runRowAction('edit');
    await typeText('Name', DRAFT);
  });

  /** Lets the editor render for the new session before any later task runs. */
  async function pressSwitch() {
    const button = await screen.findByRole('button', { name: 'Switch' });
    jest.useFakeTimers();
    await fireEvent.press(button);
    await act(() => jest.advanceTimersByTime(0));
    jest.useRealTimers();
  }

  const waitForHeading = (name: string) =>
    waitFor(() =>
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen(),
    );

  test('when another connection opens', async () => {
    await openSection('Other');

    await pressSwitch();

    await waitForHeading('Keys');
  });

  test('when the database changes', async () => {
    await pressButton(/change database/);
    await pressButton('db 1');

    await pressSwitch();

    await waitForHeading('Connections');
  });
});
