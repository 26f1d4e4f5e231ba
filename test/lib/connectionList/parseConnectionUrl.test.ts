import * as fc from 'fast-check';
import { formatEndpoint } from '../../../src/lib/connection/Connector';
import {
  MAX_URL_LENGTH,
  parseConnectionUrl,
} from '../../../src/lib/connectionList/parseConnectionUrl';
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
  ['redis://кэш.example', { host: 'кэш.example' }],
])('reads %j', (text, expected) => {
  expect(parseConnectionUrl(text)).toMatchObject(expected);
});

test.each([
  [' cache.example:6380 ', { host: 'cache.example', port: 6380 }],
  ['[::1]:6380', { host: '::1', port: 6380 }],
])('reads only an address from %j', (text, expected) => {
  expect(parseConnectionUrl(text)).toEqual(expected);
});

test.each([
  ['hunter2', 'connections.notUrl'],
  ['2001:db8::1', 'connections.notUrl'],
  ['https://cache.example', 'connections.urlScheme'],
  ['redis+sentinel://h:26379', 'connections.urlScheme'],
  ['redis://', 'connections.urlAddress'],
  ['redis://h:70000', 'connections.urlAddress'],
  ['redis://a:1,b:2', 'connections.urlAddress'],
  ['redis://h/16', 'connections.urlDatabase'],
  ['redis://u:100%@h', 'connections.urlEncoding'],
  ['redis://u:12 34@h', 'connections.urlEncoding'],
  ['redis://h:1?password=a@b', 'connections.urlEncoding'],
])('refuses %j with %s', (text, code) => {
  expect(captureError(() => parseConnectionUrl(text))?.code).toBe(code);
});

test('refuses text above the length limit', () => {
  const text = `redis://${'a'.repeat(MAX_URL_LENGTH)}@h`;

  expect(captureError(() => parseConnectionUrl(text))?.code).toBe(
    'connections.notUrl',
  );
});

test('keeps the password out of an error', () => {
  const error = captureError(() => parseConnectionUrl('redis://u:hunter2@h:0'));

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

      expect(parseConnectionUrl(url)).toEqual(parts);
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
      ...':@/?#%[]& ',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );

  await fc.assert(
    fc.property(fc.array(token), (tokens) => {
      expect(() =>
        captureError(() => parseConnectionUrl(tokens.join(''))),
      ).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
