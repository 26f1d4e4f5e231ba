import { screen } from '@testing-library/react-native';
import { renderApp, type RenderAppOptions } from '../../../support/renderApp';
import { pressButton } from '../../../support/screenActions';

/** Starts the app and opens the string or JSON key `name` from the Key Browser. */
export async function openDocument(name: string, options: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton(name);
  await screen.findByRole('tab', { name: 'Text' });
  return app;
}
