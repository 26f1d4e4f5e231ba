import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { startServer } from '../../dev/server/startServer';
import { waitUntil } from '../../dev/waitUntil';
import type { Endpoint } from '../../src/lib/connection/Connector';

function isListening({ host, port }: Endpoint): Promise<boolean> {
  const socket = connect(port, host);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

test('stop closes the port and deletes the working directory', async () => {
  const server = await startServer();

  await server.stop();

  expect(await isListening(server)).toBe(false);
  expect(existsSync(server.directory)).toBe(false);
});

test('a killed server restarts on the same port', async () => {
  const server = await startServer();
  await server.kill();

  await server.restart();

  expect(await isListening(server)).toBe(true);
  await server.stop();
});

test('a start-up failure reports the output of the server', async () => {
  await expect(startServer({ config: ['no-such-option 1'] })).rejects.toThrow(
    'no-such-option',
  );
});

test('a server ends when its parent is killed', async () => {
  const script = `require('./dev/server/startServer').startServer().then((server) => console.log(JSON.stringify(server)))`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '-e', script]);
  const [output] = await once(parent.stdout, 'data');
  const server = JSON.parse(String(output));

  parent.kill('SIGKILL');

  await waitUntil(async () => !(await isListening(server)));
  await rm(server.directory, { recursive: true });
});
