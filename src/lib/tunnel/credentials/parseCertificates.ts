import { type KeyObject, X509Certificate } from 'crypto';
import type { ClientIdentity } from '../../connection/Connector';
import { AppError } from '../../errors';
import { parsePemBlocks } from './pem';
import { readPrivateKey } from './readPrivateKey';

/** The curves of Apple's Security framework and of Conscrypt: P-256, P-384 and P-521. */
const CLIENT_KEY_CURVES = ['prime256v1', 'secp384r1', 'secp521r1'];

function readCertificate(pem = ''): X509Certificate {
  try {
    return new X509Certificate(pem);
  } catch {
    throw new AppError(
      'transport.invalidCertificate',
      'CERTIFICATE block is truncated or not X.509',
    );
  }
}

function readCertificates(text: string): X509Certificate[] {
  const certificates = parsePemBlocks(text)
    .filter(({ label }) => label === 'CERTIFICATE')
    .map((block) => readCertificate(block.text));
  if (certificates.length > 0) return certificates;
  throw new AppError(
    text.includes('PRIVATE KEY')
      ? 'transport.privateKeyGiven'
      : 'transport.invalidCertificate',
    'text has no CERTIFICATE block',
  );
}

function formatCertificates(certificates: X509Certificate[]): string {
  return certificates.map((certificate) => certificate.toString()).join('');
}

/** Returns only the certificates in `text`, so a key pasted with them is never kept. */
export function parseCertificates(text: string): string {
  return formatCertificates(readCertificates(text));
}

function checkClientKeyType(key: KeyObject): void {
  const type = key.asymmetricKeyType;
  if (type === 'rsa') return;
  const curve = key.asymmetricKeyDetails?.namedCurve ?? 'none';
  if (type === 'ec' && CLIENT_KEY_CURVES.includes(curve)) return;
  throw new AppError(
    'transport.unsupportedClientKey',
    `privateKey has type ${type} and curve ${curve}; expected RSA or a NIST curve`,
  );
}

/** Returns the chain, leaf first, and the key in PKCS#8: what the socket library reads. */
export function parseClientIdentity(
  identity: ClientIdentity,
  passphrase?: string,
): ClientIdentity {
  const certificates = readCertificates(identity.certificate);
  const key = readPrivateKey(identity.privateKey, passphrase);
  checkClientKeyType(key);
  const leaf = certificates.find((candidate) => candidate.checkPrivateKey(key));
  if (!leaf) {
    throw new AppError(
      'transport.clientKeyMismatch',
      'privateKey matches none of the certificates',
    );
  }
  const issuers = certificates.filter((certificate) => certificate !== leaf);
  return {
    certificate: formatCertificates([leaf, ...issuers]),
    privateKey: String(key.export({ format: 'pem', type: 'pkcs8' })),
  };
}
