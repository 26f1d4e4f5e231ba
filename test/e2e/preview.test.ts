import { openConnection, openSection } from '../../dev/browser/pageActions';
import {
  createConnectionSeed,
  TEST_CONNECTION_NAME,
} from '../support/createConnectionSeed';
import { setUpServer } from '../support/setUpServer';
import { setUpPreview } from './setUpPreview';

const SECTIONS = ['CLI', 'Pub/Sub', 'Bulk', 'Analysis', 'Server', 'Settings'];

const server = setUpServer();
const preview = setUpPreview();

test.each(['phone', 'tablet'] as const)(
  'every section opens on a %s with no console error and no foreign request',
  async (device) => {
    const connections = [createConnectionSeed(server)];
    const page = await preview.openPage({ connections, device });
    await openConnection(page, TEST_CONNECTION_NAME);

    for (const name of SECTIONS) {
      await openSection(page, name);
      await page.getByRole('heading', { name, exact: true }).first().waitFor();
    }
  },
);
