import { applyPastedConnection } from '../../../src/lib/connectionList/paste/applyPastedConnection';
import { parseConnectionText } from '../../../src/lib/connectionList/paste/parseConnectionText';
import { createValues } from './support';

const previous = createValues({
  tls: true,
  tlsServerName: 'cache.internal',
  username: 'ops',
  password: 'typed',
});

function pasteText(text: string) {
  return applyPastedConnection(previous, parseConnectionText(text));
}

test('an address keeps the TLS setting and the credentials', () => {
  expect(pasteText('h:1')).toEqual({
    values: { ...previous, host: 'h', port: '1' },
    notices: [],
  });
});

test('a URL of the same host keeps the credentials', () => {
  expect(pasteText('rediss://CACHE.example').values.password).toBe('typed');
});

test('a URL of another host clears the credentials and the server name', () => {
  expect(pasteText('rediss://other')).toMatchObject({
    values: { username: '', password: '', tlsServerName: '' },
    notices: ['passwordCleared'],
  });
});

test('another host does not inherit that verification is off', () => {
  const { values } = applyPastedConnection(
    { ...previous, tlsVerify: false },
    parseConnectionText('rediss://other'),
  );

  expect(values.tlsVerify).toBe(true);
});

test('a URL without TLS reports that it turned TLS off', () => {
  expect(pasteText('redis://cache.example')).toMatchObject({
    values: { tls: false },
    notices: ['tlsTurnedOff'],
  });
});

test('verification stays on when the text turns it off', () => {
  expect(
    pasteText('valkey-cli -h cache.example --tls --insecure'),
  ).toMatchObject({
    values: { tlsVerify: true },
    notices: ['verificationKept'],
  });
});
