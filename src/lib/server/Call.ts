/** One command that a client has sent, as a log or a recording reports it. */
export interface Call {
  atMs: number;
  /** With secrets masked. */
  commandLine: string;
  clientAddress: string;
  clientName: string;
}

export type Caller = Pick<Call, 'clientAddress' | 'clientName'>;

export function getHost(address: string): string {
  return address.replace(/:\d+$/, '');
}

/** The client's name, or else its host: each of its sockets has another port. */
export function getCallerName({ clientName, clientAddress }: Caller): string {
  return clientName || getHost(clientAddress);
}
