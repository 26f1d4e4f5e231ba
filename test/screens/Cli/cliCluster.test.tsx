import { screen } from '@testing-library/react-native';
import { renderCli, submitCommand } from '../../support/cliActions';
import { pressButton, typeText } from '../../support/screenActions';
import { findKeyOn, setUpCluster } from '../../support/setUpCluster';

const cluster = setUpCluster();

const getAddress = (index: number) =>
  `${cluster.host}:${cluster.primaries[index].port}`;

test('an entry names the node that answered', async () => {
  await renderCli({ server: cluster });

  await submitCommand(`GET ${findKeyOn(cluster, 2)}`);

  expect(
    await screen.findByRole('button', { name: /\(nil\)/ }),
  ).toHaveTextContent(getAddress(2), { exact: false });
});

test('FLUSHDB says that it covers only the chosen node, and does', async () => {
  await cluster.runAll(
    [0, 1, 2].map((index) => ['SET', findKeyOn(cluster, index), 'v']),
  );
  await renderCli({ server: cluster });
  await pressButton(/^Choose node/);
  await pressButton(getAddress(1));
  await screen.findByRole('button', {
    name: `Choose node, now ${getAddress(1)}`,
  });

  await submitCommand('FLUSHDB');
  await screen.findByText(new RegExp(`runs on node ${getAddress(1)} only`));
  await typeText('Confirmation', '0');
  await pressButton('Flush this node');

  await screen.findByText('OK');
  const sizes = cluster.primaries.map(({ client }) => client.run('DBSIZE'));
  expect(await Promise.all(sizes)).toEqual([1, 0, 1]);
});
