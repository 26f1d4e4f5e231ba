import { screen } from '@testing-library/react-native';
import { type RenderAppOptions, renderApp } from './renderApp';
import { openSection, pressButton, pressTab, typeText } from './screenActions';

/** Opens Pub/Sub, subscribes to `pattern`, and waits until the server has confirmed it. */
export async function renderSubscribed(
  pattern: string,
  options: RenderAppOptions,
) {
  const app = await renderApp(options);
  await openSection('Pub/Sub');
  await pressButton('Add subscription');
  await pressTab('Pattern');
  await typeText('Name', pattern);
  await pressButton('Subscribe');
  await screen.findByText('Live');
  return app;
}

export async function publishFromBar(channel: string, message: string) {
  await typeText('Channel', channel);
  await typeText('Message', message);
  await pressButton('Publish');
}
