import { renderCli, runCommandLine } from '../support/cliActions';
import { pressButton } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('the exported session holds both commands and their responses', async () => {
  const app = await renderCli({ server });
  await runCommandLine('HSET h f v', '(integer) 1');
  await runCommandLine('HGETALL h', '1) "f" 2) "v"');

  await pressButton('Export');

  expect(app.shares).toHaveLength(1);
  expect(app.shares[0].text).toContain(
    'db0> HSET h f v\n(integer) 1\n\ndb0> HGETALL h\n1) "f"\n2) "v"\n',
  );
});
