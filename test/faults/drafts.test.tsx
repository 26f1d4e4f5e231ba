import { act, screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../dev/waitUntil';
import { RETRY_DELAYS_MS } from '../../src/lib/connection/LinkManager';
import { REPLY_TIMEOUT_MS } from '../../src/lib/resp/RespClient';
import { openKeyDetail } from '../support/openKeyDetail';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/screenActions';
import { installFakeTimers } from './installFakeTimers';
import { filterRefusalCases, setUpRefusingServer } from './setUpRefusingServer';

const { server, startRefusing, stopRefusing } = setUpRefusingServer();
const DRAFT = 'my draft';

afterEach(() => jest.useRealTimers());

async function openStringEditor() {
  await server.run('SET', 'k', 'stored');
  return openKeyDetail('k', { server });
}

async function openFieldEditor() {
  await server.run('HSET', 'k', 'f', 'stored');
  const app = await openKeyDetail('k', { server });
  await pressButton('f, stored');
  return app;
}

async function openNewKeyForm() {
  const app = await renderApp({ server });
  await pressButton('New key');
  await typeText('Name', 'k');
  return app;
}

/** Save is enabled only once the session is connected and no save is pending. */
async function expectSettledDraft() {
  await screen.findByRole('button', { name: 'Save', disabled: false });
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Loading/)).toHaveLength(0),
  );
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(DRAFT);
}

describe.each([
  ['a string', openStringEditor, ['GET', 'k'], /but the change was made/],
  [
    'a hash field',
    openFieldEditor,
    ['HGET', 'k', 'f'],
    /but the change was made/,
  ],
  ['a new key', openNewKeyForm, ['GET', 'k'], /may or may not have been made/],
])('the draft of %s', (_name, openEditor, readCommand, expectedOutcome) => {
  async function typeDraft() {
    const app = await openEditor();
    await typeText('Value', DRAFT);
    app.recorder.reset();
    return app;
  }

  async function expectDraftToSave() {
    await pressButton('Save');
    await screen.findByText(/^(Value saved|Field saved|Key created)$/);
    expect(await server.run(...readCommand)).toBe(DRAFT);
  }

  test.each(
    filterRefusalCases([
      ['LOADING', /still loading its data/],
      ['BUSY', /^The server is busy/],
      ['OOM', /out of memory and refuses writes/],
      ['READONLY', /is a replica/],
    ]),
  )('is kept after %s', async (refusal, expectedMessage) => {
    await typeDraft();
    await startRefusing(refusal);

    await pressButton('Save');
    await screen.findByText(expectedMessage);
    await stopRefusing();

    await expectSettledDraft();
    await expectDraftToSave();
  });

  test('is kept after a drop before the write', async () => {
    const { recorder } = await typeDraft();
    recorder.holdReplies('MULTI');
    await pressButton('Save');
    await waitUntil(() => recorder.commandNames.includes('MULTI'));

    recorder.dropSockets();
    await waitUntil(() => recorder.commandNames.includes('HELLO'));

    await expectSettledDraft();
    await expectDraftToSave();
  });

  test('is kept after a stall after the write, with what is known of its outcome', async () => {
    const { recorder } = await typeDraft();
    recorder.holdReplies('EXEC');
    installFakeTimers();
    await pressButton('Save');
    await waitUntil(() => recorder.commandNames.includes('EXEC'));

    await act(() => jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 100));
    recorder.releaseReplies();
    await act(() => jest.advanceTimersByTime(RETRY_DELAYS_MS[0]));
    jest.useRealTimers();

    await waitUntil(() => recorder.commandNames.includes('HELLO'));
    await screen.findAllByRole('img', {
      name: 'Connected',
      includeHiddenElements: true,
    });
    await waitFor(() =>
      expect(screen.queryAllByLabelText(/^Loading/)).toHaveLength(0),
    );
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(DRAFT);
    expect(await screen.findByText(expectedOutcome)).toBeOnTheScreen();
    expect(
      recorder.commandNames.filter((name) => name === 'EXEC'),
    ).toHaveLength(1);
  });

  test('is kept after going offline and reconnecting', async () => {
    const { network, recorder } = await typeDraft();

    await act(() => network.setOnline(false));
    await act(() => network.setOnline(true));
    await waitUntil(() => recorder.commandNames.includes('HELLO'));

    await expectSettledDraft();
    await expectDraftToSave();
  });
});
