import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderApp } from '../../support/renderApp';
import { openSection, pressButton } from '../../support/screenActions';

const POLICY_PATH = path.join(__dirname, '../../../docs/privacy.md');
const TABLE_HEADER = /^\|.*\n\| -.*$/gm;

/** The policy's headings, paragraphs and table cells. */
function readPolicyTexts(): string[] {
  return readFileSync(POLICY_PATH, 'utf8')
    .replace(TABLE_HEADER, '')
    .split(/[\n|#]/)
    .map((text) => text.trim())
    .filter((text) => text !== '' && text !== 'The same');
}

test('Settings shows every statement of the published privacy policy', async () => {
  await renderApp();
  await openSection('Settings');
  await pressButton(/^Privacy policy/);
  await screen.findByRole('heading', { name: 'Privacy policy' });

  const missingTexts = readPolicyTexts().filter(
    (text) => screen.queryAllByText(text, { exact: false }).length === 0,
  );
  expect(missingTexts).toEqual([]);
});
