import { screen } from '@testing-library/react-native';
import { colorsByScheme } from '../../src/theme';
import { renderApp } from '../support/renderApp';
import { openSection, pressTab } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function getHeading(name: string) {
  return screen.getByRole('heading', { name, includeHiddenElements: true });
}

test('switching the theme to Dark re-renders every mounted screen in dark colors', async () => {
  await renderApp({ server, settings: { theme: 'light' } });
  await openSection('Settings');
  expect(getHeading('Keys')).toHaveStyle({ color: colorsByScheme.light.text });

  await pressTab('Dark');

  const darkText = { color: colorsByScheme.dark.text };
  expect(getHeading('Settings')).toHaveStyle(darkText);
  expect(getHeading('Keys')).toHaveStyle(darkText);
});
