import { CONNECTION_DEFAULTS } from '../../src/lib/connection/Connection';
import { StatusHistories } from '../../src/store/StatusHistories';

const CONNECTION = {
  ...CONNECTION_DEFAULTS,
  id: 'a',
  name: 'Cache',
  host: 'localhost',
  tls: true,
  tlsServerName: 'one.example.com',
  sshEnabled: true,
  sshHost: 'bastion',
};

test('a renamed connection keeps its history', () => {
  const histories = new StatusHistories();
  const history = histories.get(CONNECTION);

  expect(histories.get({ ...CONNECTION, name: 'Sessions' })).toBe(history);
});

test.each([
  { port: 6380 },
  { sshHost: 'other' },
  { sshPort: 2222 },
  { tlsServerName: 'two.example.com' },
])('the edit %j starts a new history', (changes) => {
  const histories = new StatusHistories();
  const history = histories.get(CONNECTION);

  expect(histories.get({ ...CONNECTION, ...changes })).not.toBe(history);
});
