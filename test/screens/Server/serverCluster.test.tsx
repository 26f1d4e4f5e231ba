import { screen } from '@testing-library/react-native';
import { formatEndpoint } from '../../../src/lib/connection/Connector';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../../support/screenActions';
import {
  findKeyOn,
  setUpCluster,
  setUpDisposableCluster,
} from '../../support/setUpCluster';

type Cluster = ReturnType<typeof setUpCluster>;

async function renderCluster(cluster: Cluster) {
  await cluster.runAll(
    [0, 1, 2].map((index) => ['SET', findKeyOn(cluster, index), 'v']),
  );
  await renderApp({ server: cluster });
  await openSection('Server');
  await screen.findByLabelText(/^db 0: keys 3,/);
}

describe('with every node up', () => {
  const cluster = setUpCluster();

  test('choosing a node shows its figures instead of the totals', async () => {
    await renderCluster(cluster);

    await pressButton(`Show node ${formatEndpoint(cluster.primaries[1])}`);

    expect(await screen.findByLabelText(/^db 0: keys 1,/)).toBeOnTheScreen();
  });

  test('a parameter changes on the chosen node only', async () => {
    await renderCluster(cluster);
    await pressButton(/^Choose node/);
    await pressButton(formatEndpoint(cluster.primaries[1]));
    await pressTab('Config');
    await typeText('Search configuration', 'maxmemory-samples');
    await pressButton('maxmemory-samples');

    await typeText('Value', '9');
    await pressButton('Save');
    await pressButton('Change');

    await screen.findByText('Changed maxmemory-samples');
    const replies = await Promise.all(
      cluster.primaries.map((node) =>
        node.readText('CONFIG', 'GET', 'maxmemory-samples'),
      ),
    );
    expect(replies.map((reply) => reply.at(-1))).toEqual(['5', '9', '5']);
  });

  test('the flush confirmation says that it covers every primary', async () => {
    await renderCluster(cluster);

    await pressButton('Flush DB');

    expect(
      await screen.findByText(/deletes 3 keys .* on all 3 primaries/),
    ).toBeOnTheScreen();
  });

  test('the drawer offers no other database', async () => {
    await renderCluster(cluster);

    await pressButton('Open menu');

    expect(await screen.findByRole('button', { name: /db 0/ })).toBeDisabled();
  });
});

describe('with a killed primary', () => {
  const cluster = setUpDisposableCluster();

  test('the node is named and the totals are marked partial', async () => {
    await renderCluster(cluster);

    await cluster.primaries[2].kill();

    await screen.findByText('Partial: 2 of 3 primaries');
    expect(
      await screen.findByText(
        `Node ${formatEndpoint(cluster.primaries[2])} can’t be reached.`,
      ),
    ).toBeOnTheScreen();
  });

  test('an empty keyspace is claimed only for the other primaries', async () => {
    await renderCluster(cluster);
    await cluster.runAll(
      [0, 1].map((index) => ['DEL', findKeyOn(cluster, index)]),
    );

    await cluster.primaries[2].kill();

    expect(
      await screen.findByText('The primaries that answered have no keys.'),
    ).toBeOnTheScreen();
  });

  test('a flush reports the primary that it missed', async () => {
    await renderCluster(cluster);
    await cluster.primaries[2].kill();

    await pressButton('Flush DB');
    await screen.findByText(/deletes at least 2 keys/);
    await typeText('Confirmation', '0');
    await pressButton('Flush');

    await screen.findByText(/^2 of 3 primaries confirmed the flush/);
    expect(screen.getByRole('alert')).toHaveTextContent(
      `Node ${formatEndpoint(cluster.primaries[2])} can’t be reached.`,
      { exact: false },
    );
  });
});
