import { screen } from '@testing-library/react-native';
import { renderApp, type RenderAppOptions } from './renderApp';
import { pressButton } from './screenActions';

/** Starts the app and opens a key from the first page of the Key Browser. */
export async function openKeyDetail(
  displayName: string,
  options: RenderAppOptions,
) {
  const app = await renderApp(options);
  await pressButton(displayName);
  await screen.findAllByText(/^[\d.]+ K?M?B$/);
  return app;
}
