import { spawnSync } from 'node:child_process';
import { createPrivateKey } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { nodeCredentialParser } from '../../../dev/transport/nodeCredentialParser';
import { createCertificate } from '../../support/transport/createCertificate';

const LIBRARY_DIRECTORY = path.join(
  __dirname,
  '../../../node_modules/react-native-tcp-socket/ios',
);

/** Imported by the library, but unused or declared in another stub. */
const EMPTY_HEADERS = [
  'CommonCrypto/CommonDigest.h',
  'React/RCTAssert.h',
  'React/RCTConvert.h',
  'React/RCTEventDispatcher.h',
  'React/RCTEventEmitter.h',
  'React/RCTLog.h',
  'Security/SecCertificate.h',
  'Security/SecImportExport.h',
  'Security/SecItem.h',
  'Security/SecKey.h',
  'Security/SecPolicy.h',
];

let emptyHeaderDirectory: string;

beforeAll(() => {
  emptyHeaderDirectory = mkdtempSync(path.join(tmpdir(), 'keyloupe-headers-'));
  for (const header of EMPTY_HEADERS) {
    const headerPath = path.join(emptyHeaderDirectory, header);
    mkdirSync(path.dirname(headerPath), { recursive: true });
    writeFileSync(headerPath, '');
  }
});

afterAll(() => rmSync(emptyHeaderDirectory, { recursive: true }));

test.each(['TcpSocketClient.m', 'TcpSockets.m'])(
  '%s is valid Objective-C under ARC',
  (fileName) => {
    const { status, stderr } = spawnSync(
      'clang',
      [
        ...['-fsyntax-only', '-fobjc-arc', '-fblocks', '-fobjc-runtime=ios-15'],
        ...['-fobjc-exceptions', '-Werror'],
        ...['-I', path.join(__dirname, 'ios/stubs')],
        ...['-I', emptyHeaderDirectory],
        path.join(LIBRARY_DIRECTORY, fileName),
      ],
      { encoding: 'utf8' },
    );

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  },
);

test.each(['P-256', 'P-384', 'P-521'] as const)(
  'a saved %s key has its scalar after the prefix that getECKeyDataFromPEM searches for',
  async (keyType) => {
    const { privateKey } = await nodeCredentialParser.parseClientIdentity(
      createCertificate({ name: 'phone', keyType }),
    );
    const key = createPrivateKey(privateKey);
    const pkcs8 = key.export({ format: 'der', type: 'pkcs8' });
    const scalar = Buffer.from(key.export({ format: 'jwk' }).d ?? '', 'base64');
    const prefix = Buffer.from([0x02, 0x01, 0x01, 0x04, scalar.length]);

    const start = pkcs8.indexOf(prefix) + prefix.length;

    expect(pkcs8.subarray(start, start + scalar.length)).toEqual(scalar);
  },
);
