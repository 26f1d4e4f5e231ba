import { createCredentialParser } from '../../src/lib/tunnel/createCredentialParser';
import * as cryptography from '../../src/lib/tunnel/cryptography';

export const nodeCredentialParser = createCredentialParser(() =>
  Promise.resolve(cryptography),
);
