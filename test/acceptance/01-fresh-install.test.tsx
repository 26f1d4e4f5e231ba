import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the empty state and an Add button', async () => {
  await renderApp();

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add connection' })).toBeEnabled();
});
