import { screen } from '@testing-library/react-native';
import { type RenderAppOptions, renderApp } from './renderApp';
import { openSection, pressButton, typeText } from './screenActions';

export async function renderCli(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openSection('CLI');
  await screen.findByLabelText('Command');
  return app;
}

export async function submitCommand(line: string): Promise<void> {
  await typeText('Command', line);
  await pressButton('Run');
}

/** Runs `line` and waits until the transcript shows `expectedReply`. */
export async function runCommandLine(
  line: string,
  expectedReply: string | RegExp,
): Promise<void> {
  await submitCommand(line);
  await screen.findByText(expectedReply);
}
