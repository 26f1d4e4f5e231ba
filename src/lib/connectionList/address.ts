import * as v from 'valibot';
import {
  type Connection,
  dbIndexSchema,
  DEFAULT_SENTINEL_PORT,
  portSchema,
} from '../connection/Connection';
import { type Endpoint, formatEndpoint } from '../connection/Connector';

const MAX_HOST_LENGTH = 255;
/** Excludes only what cannot be part of a name, so that any script is accepted. */
const HOST_NAME = /^[^\s\p{C}:/\\@?#[\],;"'“”<>=%]+$/u;

export interface Address {
  host: string;
  port?: number;
}

/** Returns a host name or IP address without spaces or brackets, or undefined if it is neither. */
export function parseHost(text: string): string | undefined {
  const host = text.trim().replace(/^\[(.*)\]$/, '$1');
  if (host.length > MAX_HOST_LENGTH) return undefined;
  return HOST_NAME.test(host) || v.IPV6_REGEX.test(host) ? host : undefined;
}

function parseInteger(
  text: string,
  schema: v.GenericSchema<number>,
): number | undefined {
  const digits = text.trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && v.is(schema, value) ? value : undefined;
}

export function parsePort(text: string): number | undefined {
  return parseInteger(text, portSchema);
}

export function parseDbIndex(text: string): number | undefined {
  return parseInteger(text, dbIndexSchema);
}

/** Parses `host`, `host:port`, an IPv6 address or `[IPv6]:port`. */
export function parseAddress(text: string): Address | undefined {
  const [, hostText = text, portText] =
    /^(\[[^\]]*\]|[^:]*):([^:]*)$/.exec(text.trim()) ?? [];
  const host = parseHost(hostText);
  if (host === undefined) return undefined;
  if (portText === undefined) return { host };
  const port = parsePort(portText);
  return port === undefined ? undefined : { host, port };
}

/** Splits a list that is separated by line breaks, spaces, commas or semicolons. */
export function splitAddressList(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** Omits invalid addresses, which validation reports. */
export function parseSentinelAddresses(text: string): Endpoint[] {
  return splitAddressList(text)
    .flatMap((item) => parseAddress(item) ?? [])
    .map(({ host, port = DEFAULT_SENTINEL_PORT }) => ({ host, port }));
}

/** Returns `host:port`, or `primary@host:port` with the first sentinel's address. */
export function formatConnectionAddress(connection: Connection): string {
  const [sentinel] = connection.sentinelAddresses;
  return connection.sentinelEnabled && sentinel
    ? `${connection.sentinelPrimaryName}@${formatEndpoint(sentinel)}`
    : formatEndpoint(connection);
}
