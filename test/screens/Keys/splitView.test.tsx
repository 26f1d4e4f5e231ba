import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { setWindowSize } from '../../support/setWindowSize';

const server = setUpServer();

/** Opens the key `a` on a phone and edits its value without saving. */
async function startDraft() {
  await server.run('MSET', 'a', 'first', 'b', 'second');
  await renderApp({ server });
  await pressButton('a');
  await screen.findByDisplayValue('first');
  await typeText('Value', 'draft');
}

test('widening the window keeps the draft and marks the open row', async () => {
  await startDraft();

  await act(() => setWindowSize('tablet'));

  expect(await screen.findByRole('button', { name: 'a' })).toBeSelected();
  expect(screen.getByDisplayValue('draft')).toBeOnTheScreen();
});

test('choosing another key keeps the draft if the user declines to discard it', async () => {
  await startDraft();
  await act(() => setWindowSize('tablet'));

  await pressButton('b');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('draft')).toBeOnTheScreen();
});

test('Back returns to the list once the draft is discarded', async () => {
  await startDraft();

  await pressButton('Back');
  await screen.findByText('Discard your changes?');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'b' })).toBeOnTheScreen();
});
