import { AdminClient } from '../../../dev/server/AdminClient';
import { fetchDenials } from '../../../src/lib/access/aclLog';
import { fetchAclUsers, parseAclUser } from '../../../src/lib/access/aclUsers';
import { describeRules } from '../../../src/lib/access/describeRules';
import { asBytes } from '../../../src/lib/bytes/byteString';
import '../../../src/translations';
import { openTestNode } from '../../support/openTestNode';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

test('the users start with the connection’s own, and hold no password hash', async () => {
  const { node } = await openTestNode(
    server,
    await server.createUser('~* +@all', 'oncall'),
  );

  const users = await fetchAclUsers(node);

  expect(users).toMatchObject([
    { name: 'oncall', isCurrent: true, signIn: 'password' },
    { name: 'default', isCurrent: false, signIn: 'open' },
  ]);
  expect(JSON.stringify(users)).not.toMatch(/[\da-f]{64}/);
});

test('denials are grouped by user, with the newest first', async () => {
  const { username, password } = await server.createUser(
    '~app:* +get +client',
    'app',
  );
  const client = new AdminClient(server);
  const ignoreError = () => undefined;
  await client.runAll([
    ['AUTH', username, password],
    ['CLIENT', 'SETNAME', 'api'],
  ]);
  await client
    .runAll([
      ['KEYS', '*'],
      ['KEYS', '*'],
    ])
    .catch(ignoreError);
  await client.run('AUTH', 'intruder', 'guess').catch(ignoreError);
  client.close();

  const { node } = await openTestNode(server);
  const groups = await fetchDenials(node);

  expect(groups).toMatchObject([
    { username: 'intruder', denials: [{ reason: 'auth', count: 1 }] },
    {
      username: 'app',
      denials: [{ object: 'keys', count: 2, clientName: 'api' }],
    },
  ]);
});

test.each([
  ['on nopass ~* &* +@all', ['May run all commands. All keys. All channels.']],
  ['off resetchannels -@all', ['May run no command. No keys. No channels.']],
  [
    'on ~* +@all -@dangerous -config|set +info',
    [
      'May run all commands, except dangerous commands, CONFIG SET; and also INFO. All keys.',
    ],
  ],
  [
    'on ~a:(1) %R~b* %W~c* &news db=0,2 -@all +@read +set',
    [
      'May run read commands, SET. Keys that match a:(1), b* (read only), c* (write only). Channels that match news. Only in db 0, 2.',
    ],
  ],
  [
    'on ~a -@all +get (~z* -@all +set) (~y -@all +del)',
    [
      'May run GET. Keys that match a.',
      'May run SET. Keys that match z*.',
      'May run DEL. Keys that match y.',
    ],
  ],
])('the rules "%s" are put in plain words', (rules, expectedParagraphs) => {
  const { ruleSets } = parseAclUser(asBytes(`user app ${rules}`));

  expect(ruleSets.map(describeRules)).toEqual(expectedParagraphs);
});

test.each([
  ['off nopass', 'off'],
  ['on ~*', 'impossible'],
])('a user with "%s" cannot sign in', (rules, signIn) => {
  expect(parseAclUser(asBytes(`user app ${rules}`))).toMatchObject({ signIn });
});
