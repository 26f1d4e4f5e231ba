import type { RespTransport } from '../resp/RespTransport';

export interface Endpoint {
  host: string;
  port: number;
}

export interface ClientIdentity {
  /** PEM text. */
  certificate: string;
  /** Unencrypted PEM text. */
  privateKey: string;
}

export interface TlsOptions {
  /** Checks the certificate chain and the host name. */
  verify: boolean;
  /** Sent as SNI and matched against the certificate. Defaults to the endpoint's host. */
  serverName?: string;
  /** PEM text of one or more trust anchors, used instead of the system's. */
  ca?: string;
  clientIdentity?: ClientIdentity;
}

export interface SshOptions extends Endpoint {
  username: string;
  /** For password and keyboard-interactive authentication. */
  password?: string;
  /** Unencrypted key text, as returned by `CredentialParser.parseSshKey`. */
  privateKey?: string;
  /**
   * The trusted host key, as `SHA256:<base64>`. If it is absent or differs,
   * `connect` rejects with `transport.unknownHostKey` or
   * `transport.changedHostKey` before any credential is sent, and the error's
   * `params.fingerprint` holds the key that the host presented.
   */
  hostKeyFingerprint?: string;
}

export interface ConnectorOptions {
  tls?: TlsOptions;
  ssh?: SshOptions;
}

/** Runs a connect `attempt` around the system's local network prompt: after it, or again after it. */
export type RunWithNetworkAccess = <Result>(
  endpoint: Endpoint,
  attempt: () => Promise<Result>,
) => Promise<Result>;

/** Creates transports that share TLS settings and one SSH connection. */
export interface Connector {
  createTransport(endpoint: Endpoint): RespTransport;
  /** Absent where the system never asks. */
  runWithNetworkAccess?: RunWithNetworkAccess;
  /** Closes every transport, listener and tunnel of this connector. */
  close(): void;
}

/** Validates pasted keys and certificates. Each method rejects with an AppError that names the cause. */
export interface CredentialParser {
  /** Returns the key unencrypted, so that its key derivation runs only once. */
  parseSshKey(text: string, passphrase?: string): Promise<string>;
  /** Returns the certificates in `text` as normalized PEM. */
  parseCertificates(text: string): Promise<string>;
  /** Returns the pair in the form that the socket library accepts. */
  parseClientIdentity(
    identity: ClientIdentity,
    passphrase?: string,
  ): Promise<ClientIdentity>;
}

/** Returns `host:port`, with an IPv6 address in brackets. */
export function formatEndpoint({ host, port }: Endpoint): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  return first.host === second.host && first.port === second.port;
}
