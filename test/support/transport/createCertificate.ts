import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { formatPem } from '../../../src/lib/tunnel/credentials/pem';

export interface TestCertificate {
  name: string;
  certificate: string;
  privateKey: string;
}

interface CertificateOptions {
  /** The common name and, unless `isCa`, the only subject alternative name. */
  name: string;
  /** Without one, the certificate is self-signed. */
  issuer?: TestCertificate;
  isCa?: boolean;
  isExpired?: boolean;
  keyType?: 'P-256' | 'P-384' | 'P-521' | 'rsa';
}

const DAY_MS = 86_400_000;
const OID = {
  commonName: '550403',
  subjectAltName: '551d11',
  basicConstraints: '551d13',
  ecdsaWithSha256: '2a8648ce3d040302',
};

function encodeDer(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const longForm =
    length < 256 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  const header = [tag, ...(length < 128 ? [length] : longForm)];
  return Buffer.concat([Buffer.from(header), content]);
}

const encodeSequence = (...parts: Buffer[]) => encodeDer(0x30, ...parts);
const encodeOid = (hex: string) => encodeDer(0x06, Buffer.from(hex, 'hex'));

function encodeName(name: string): Buffer {
  const value = encodeDer(0x0c, Buffer.from(name));
  return encodeSequence(
    encodeDer(0x31, encodeSequence(encodeOid(OID.commonName), value)),
  );
}

function encodeTime(offsetDays: number): Buffer {
  const isoTime = new Date(Date.now() + offsetDays * DAY_MS).toISOString();
  const utcTime = `${isoTime.replace(/\D/g, '').slice(2, 14)}Z`;
  return encodeDer(0x17, Buffer.from(utcTime));
}

function encodeExtension({ name, isCa }: CertificateOptions): Buffer {
  const alternativeName = isIPv4(name)
    ? encodeDer(0x87, Buffer.from(name.split('.').map(Number)))
    : encodeDer(0x82, Buffer.from(name));
  const [oid, value] = isCa
    ? [OID.basicConstraints, encodeDer(0x01, Buffer.from([0xff]))]
    : [OID.subjectAltName, alternativeName];
  return encodeSequence(encodeOid(oid), encodeDer(0x04, encodeSequence(value)));
}

/** Creates an X.509 certificate (RFC 5280) without openssl. The signer's key must not be RSA. */
export function createCertificate(
  options: CertificateOptions,
): TestCertificate {
  const { name, issuer, isExpired, keyType = 'P-256' } = options;
  const keyPair =
    keyType === 'rsa'
      ? generateKeyPairSync('rsa', { modulusLength: 2048 })
      : generateKeyPairSync('ec', { namedCurve: keyType });
  const privateKey = String(
    keyPair.privateKey.export({ format: 'pem', type: 'pkcs8' }),
  );
  const version = encodeDer(0xa0, encodeDer(0x02, Buffer.from([2])));
  const serialNumber = encodeDer(0x02, Buffer.from([1]), randomBytes(8));
  const algorithm = encodeSequence(encodeOid(OID.ecdsaWithSha256));
  const body = encodeSequence(
    version,
    serialNumber,
    algorithm,
    encodeName(issuer?.name ?? name),
    encodeSequence(encodeTime(-2), encodeTime(isExpired ? -1 : 2)),
    encodeName(name),
    keyPair.publicKey.export({ format: 'der', type: 'spki' }),
    encodeDer(0xa3, encodeSequence(encodeExtension(options))),
  );
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey);
  const der = encodeSequence(
    body,
    algorithm,
    encodeDer(0x03, Buffer.from([0]), signature),
  );
  const certificate = formatPem('CERTIFICATE', der.toString('base64'));
  return { name, certificate, privateKey };
}
