// ssh2's index also loads its server and HTTP agents, which need Node's net,
// tls and http. These two modules are all that the app uses.

declare module 'ssh2/lib/client.js' {
  export { Client as default } from 'ssh2';
}

declare module 'ssh2/lib/protocol/keyParser.js' {
  import type { ParsedKey } from 'ssh2';

  export function parseKey(
    text: string,
    passphrase?: string,
  ): ParsedKey | Error;
}
