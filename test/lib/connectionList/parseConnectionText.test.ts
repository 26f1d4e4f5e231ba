import * as fc from 'fast-check';
import { formatEndpoint } from '../../../src/lib/connection/Connector';
import {
  MAX_PASTED_LENGTH,
  parseConnectionText,
} from '../../../src/lib/connectionList/paste/parseConnectionText';
import { captureError, PROPERTY_OPTIONS } from './support';

test.each([
  ['redis://cache.example', { host: 'cache.example', tls: false }],
  ['rediss://cache.example:6380', { port: 6380, tls: true }],
  ['valkey://cache.example/3', { tls: false, dbIndex: 3 }],
  ['VALKEYS://cache.example/3/', { tls: true, dbIndex: 3 }],
  ['redis://ops:s3cret@h', { username: 'ops', password: 's3cret' }],
  ['redis://:s3cret@h', { username: '', password: 's3cret' }],
  ['redis://s3cret@h', { username: '', password: 's3cret' }],
  ['redis://ops:p%40ss%2F%C3%A4@h', { password: 'p@ss/ä', host: 'h' }],
  ['redis://ops:a@b:c/d+e=#@h:1', { password: 'a@b:c/d+e=#', host: 'h' }],
  ['redis://[2001:db8::1]:6380/2', { host: '2001:db8::1', port: 6380 }],
  ['redis://h?db=4&password=a%26b', { dbIndex: 4, password: 'a&b' }],
  ['redis://h?ssl=True', { tls: true }],
  ['  redis://h:1\r\n', { host: 'h', port: 1 }],
  ['REDIS_URL="rediss://h:1/2"', { host: 'h', port: 1, dbIndex: 2 }],
  ['valkey-cli --tls -u redis://u:p@h:1', { host: 'h', tls: true }],
  ['redis://h?ssl=yes', { tls: true }],
  ['tls://h:6380', { port: 6380, tls: true }],
  ['redis://h?password=secret)', { password: 'secret)' }],
  ['redis://h?password=a#b', { password: 'a#b' }],
  ['(see redis://h?password=secret))', { password: 'secret)' }],
  ['new Redis("redis://h?password=secret");', { password: 'secret' }],
  ['redis://кэш.example', { host: 'кэш.example' }],
])('reads %j', (text, expected) => {
  expect(parseConnectionText(text)).toMatchObject(expected);
});

test.each([
  [' cache.example:6380 ', { host: 'cache.example', port: 6380 }],
  ['[::1]:6380', { host: '::1', port: 6380 }],
])('reads only an address from %j', (text, expected) => {
  expect(parseConnectionText(text)).toEqual(expected);
});

const EXPECTED = {
  host: 'h',
  port: 6380,
  password: 's3cret',
  dbIndex: 3,
  tls: true,
};

test.each([
  'valkey-cli -h h -p 6380 -a s3cret -n 3 --tls',
  '$ redis-cli --tls -c --pass s3cret -n 3 -p 6380 -h h --no-auth-warning PING | head -n 1',
  'valkey-cli -a s3cret -u redis://h:6380 -n 3 --tls',
  'keydb-cli -h h \\\r\n  -p 6380 -n 3 \\\r\n  -a s3cret --tls\r\n',
  'Run `valkey-cli -h h -p 6380 -a “s3cret” -n 3 —tls` first',
  'REDISCLI_AUTH=s3cret redis-cli -h h -p 6380 -n 3 --tls',
  'REDIS_HOST=h\nREDIS_PORT=6380\nREDIS_PASSWORD=s3cret\nREDIS_DB=3\nREDIS_TLS=true',
  '\ufeff# Cache\r\nexport REDIS_DB=3 \r\n\r\nDB_HOST=sql\r\n# REDIS_HOST=old\r\nREDIS_PASSWORD="s3cret" # rotated\r\nREDIS_URL=rediss://h:6380\r\n',
  'REDIS_HOST=h REDIS_PREFIX= REDIS_PORT=6380 REDIS_PASSWORD=s3cret REDIS_DB=3 REDIS_SCHEME=tls',
  '  VALKEY_HOST: h:6380\n  VALKEY_PASSWORD: s3cret\n  VALKEY_DB: "3"\n  VALKEY_SSL: yes',
  'h:6380,password=s3cret,ssl=True,abortConnect=False,defaultDatabase=3',
  '"ssl=true, defaultDatabase=3, h, password=s3cret, syncTimeout=5000"',
  'REDIS_CONNECTION_STRING=h:6380,password=s3cret,ssl=True,defaultDatabase=3',
])('reads every setting of %j', (text) => {
  expect(parseConnectionText(text)).toEqual(EXPECTED);
});

test.each([
  ['h:6380,password=ab[cd=,ssl=True', 'ab[cd='],
  ['h:6380,password=a://b', 'a://b'],
  [String.raw`valkey-cli -a 'it'\''s $HOME'`, "it's $HOME"],
  [String.raw`valkey-cli -a "a\$b \"c\" \n\\$"`, String.raw`a$b "c" \n\$`],
  [String.raw`valkey-cli -a a\ b#c`, 'a b#c'],
  ["valkey-cli -a '$SECRET'", '$SECRET'],
  ['valkey-cli -a -p -h h', '-p'],
  ["REDIS_HOST=h\nREDIS_PASSWORD=it's a#b=", "it's a#b="],
  ["REDIS_HOST=h\nREDIS_PASSWORD=' a # B=c '", ' a # B=c '],
  ['REDIS_HOST=h\nREDIS_PASSWORD=null', ''],
])('reads the password of %j', (text, password) => {
  expect(parseConnectionText(text).password).toBe(password);
});

test.each([
  'redis+sentinel://s1:26379,s2/orders/2',
  'redis-sentinel://s1,s2:26379/2#orders',
  'redis-sentinel://s1,s2/2?sentinelMasterId=orders',
  's1,s2:26379,serviceName=orders,defaultDatabase=2',
])('reads the sentinels of %j', (text) => {
  expect(parseConnectionText(text)).toMatchObject({
    dbIndex: 2,
    sentinel: {
      primaryName: 'orders',
      addresses: [
        { host: 's1', port: 26379 },
        { host: 's2', port: 26379 },
      ],
    },
  });
});

test('reads the TLS flags of a command', () => {
  const text =
    'valkey-cli -h h --tls --sni n --cacert ca --cert c --key k --insecure';

  expect(parseConnectionText(text)).toMatchObject({
    serverName: 'n',
    isUnverified: true,
    files: { tlsCa: 'ca', tlsClientCertificate: 'c', tlsClientKey: 'k' },
  });
});

test.each([
  ['h:1,tunnel=http:proxy:80,sslProtocols=tls12', ['tunnel', 'sslProtocols']],
  ['a:1,b:2,ssl=true', ['b:2']],
  ['valkey-cli -s /run/valkey.sock --cacertdir certs', ['-s', '--cacertdir']],
  ['valkey-cli -h h -a "$REDIS_PASSWORD"', ['-a']],
  ['valkey-cli -h h -ahunter2', ['-a']],
  ['ssh bastion valkey-cli -h h', ['ssh']],
  [
    'REDIS_HOST=h\nREDIS_PROXY=p\nREDIS_PASSWORD=${SECRET}',
    ['REDIS_PROXY', 'REDIS_PASSWORD'],
  ],
  ['rediss://h?ssl_ciphers=x&socket_timeout=5', ['ssl_ciphers']],
  ['REDIS_HOST=h\nREDIS_SSL_CA_CERTS=/etc/ca.pem', ['REDIS_SSL_CA_CERTS']],
  ['redis://h?ssl_cert_reqs=required', ['ssl_cert_reqs']],
  ['h:1,sslHost=cache.internal', ['sslHost']],
  ['valkey-cli -h h --cacert ca.pem', ['--cacert']],
])('names the options of %j that it does not apply', (text, expected) => {
  expect(parseConnectionText(text).unusedOptions).toEqual(expected);
});

test.each([
  ['REDIS_KEY', '/k3Jx9aQv7Lm2Zr8Tb5Nc1Wd4Ye6Uf0HgAzCaB2sXo='],
  ['REDIS_TLS_KEY', '"-----BEGIN PRIVATE KEY-----\nMC4CAQ\n-----END"'],
])('does not keep the secret in %s as the path of a file', (name, secret) => {
  const pasted = parseConnectionText(`REDIS_URL=rediss://h\n${name}=${secret}`);

  expect([pasted.files, pasted.unusedOptions]).toEqual([undefined, [name]]);
});

test.each(['/run/secrets/client_key', 'certs/client.key', 'C:\\tls\\a b.pem'])(
  'reads %s in a variable as the path of a file',
  (path) => {
    const text = `REDIS_URL=rediss://h\nREDIS_TLS_KEY=${path}`;

    expect(parseConnectionText(text).files.tlsClientKey).toBe(path);
  },
);

test.each([
  ['hunter2', 'connections.notUrl'],
  ['2001:db8::1', 'connections.notUrl'],
  ['https://cache.example', 'connections.urlScheme'],
  ['redis+sentinel://h:26379', 'connections.pastePrimaryName'],
  ['redis+sentinel://a,b:0/main', 'connections.urlAddress'],
  ['redis://h?ssl=maybe', 'connections.pasteBoolean'],
  ['valkey-cli -h a -a "open', 'connections.pasteQuote'],
  ['valkey-cli -h a -u redis://b', 'connections.pasteConflict'],
  ['valkey-cli -h a -p 0', 'connections.urlAddress'],
  ['REDIS_PASSWORD=secret', 'connections.urlAddress'],
  ['redis://', 'connections.urlAddress'],
  ['redis://h:70000', 'connections.urlAddress'],
  ['redis://a:1,b:2', 'connections.urlAddress'],
  ['redis://h/16', 'connections.urlDatabase'],
  ['redis://u:100%@h', 'connections.urlEncoding'],
  ['redis://u:12 34@h', 'connections.urlEncoding'],
  ['redis://h:1?password=a@b', 'connections.urlEncoding'],
])('refuses %j with %s', (text, code) => {
  expect(captureError(() => parseConnectionText(text))?.code).toBe(code);
});

test('refuses text above the length limit', () => {
  const text = `redis://${'a'.repeat(MAX_PASTED_LENGTH)}@h`;

  expect(captureError(() => parseConnectionText(text))?.code).toBe(
    'connections.notUrl',
  );
});

test('keeps the password out of an error', () => {
  const error = captureError(() =>
    parseConnectionText('redis://u:hunter2@h:0'),
  );

  expect(JSON.stringify([error?.message, error?.info])).not.toContain(
    'hunter2',
  );
});

test('reads back every part of a URL built from arbitrary parts', async () => {
  const partsArbitrary = fc.record({
    host: fc.oneof(fc.domain(), fc.ipV4(), fc.constantFrom('::1', 'fd00::2a')),
    port: fc.integer({ min: 1, max: 65535 }),
    username: fc.string({ unit: 'grapheme' }),
    password: fc.string({ unit: 'grapheme' }),
    dbIndex: fc.integer({ min: 0, max: 15 }),
    tls: fc.boolean(),
  });

  await fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const scheme = parts.tls ? 'rediss' : 'redis';
      const userInfo = [parts.username, parts.password].map(encodeURIComponent);
      const url = `${scheme}://${userInfo.join(':')}@${formatEndpoint(parts)}/${parts.dbIndex}`;

      expect(parseConnectionText(url)).toEqual(parts);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives a result or a typed error for any text', async () => {
  const token = fc.oneof(
    fc.constantFrom(
      'redis://',
      'valkeys://',
      '::1',
      '6379',
      'db=',
      'valkey-cli ',
      '-a ',
      'REDIS_HOST=',
      ',ssl=',
      ...':@/?#%[]&"\'\\\n ',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );

  await fc.assert(
    fc.property(fc.array(token), (tokens) => {
      expect(() =>
        captureError(() => parseConnectionText(tokens.join(''))),
      ).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
