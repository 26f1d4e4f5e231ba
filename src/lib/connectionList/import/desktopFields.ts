import * as v from 'valibot';
import {
  CONNECTION_DEFAULTS,
  type ConnectionColor,
} from '../../connection/Connection';
import { formatEndpoint } from '../../connection/Connector';
import { formatSeparators } from '../separators';
import { createImportError, type SourceEntry } from './ImportSource';

type Values = SourceEntry['values'];

/** Desktop clients write numbers as text and text as numbers, and omit empty values. */
export const textSchema = v.nullish(
  v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
  '',
);

export const flagSchema = v.nullish(
  v.union([v.boolean(), v.pipe(v.string(), v.parseBoolean())]),
  false,
);

/** Validates one connection of a desktop client's file. `index` starts at 0. */
export function parseDesktopEntry<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  index: number,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw createImportError('connections.importInvalidField', {
    number: index + 1,
    field: v.getDotPath(result.issues[0]) ?? 'host',
  });
}

/** In degrees, the end of each color's range of hues. */
const HUE_RANGES: [number, ConnectionColor][] = [
  [15, 'red'],
  [40, 'orange'],
  [65, 'yellow'],
  [95, 'lime'],
  [160, 'green'],
  [190, 'teal'],
  [245, 'blue'],
  [290, 'violet'],
  [345, 'pink'],
];
/** Of 255. Below it, a color looks gray. */
const MIN_CHROMA = 24;

/** Maps `#RRGGBB` to the app's color of the same hue. */
export function getColorValues(hexColor: string): Values {
  const match = /^#([\da-f]{2})([\da-f]{2})([\da-f]{2})/i.exec(hexColor);
  if (!match) return {};
  const [red = 0, green = 0, blue = 0] = match
    .slice(1)
    .map((digits) => parseInt(digits, 16));
  const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
  if (chroma < MIN_CHROMA) return { color: 'gray' };
  const radians = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  const hue = ((radians * 180) / Math.PI + 360) % 360;
  return { color: HUE_RANGES.find(([end]) => hue < end)?.[1] ?? 'red' };
}

/** A client's default, `:`, becomes the app's default. */
export function getSeparatorValues(separator: string): Values {
  return separator === ':' ? {} : { separators: formatSeparators([separator]) };
}

interface Server {
  host: string;
  port: string;
  username: string;
  password: string;
}

interface Primary {
  name: string;
  username: string;
  password: string;
}

/** With a `primary`, `server` is a sentinel. */
export function getServerValues(server: Server, primary?: Primary): Values {
  const port = server.port || String(CONNECTION_DEFAULTS.port);
  if (!primary) return { ...server, port };
  return {
    username: primary.username,
    password: primary.password,
    sentinelEnabled: true,
    sentinelAddresses: formatEndpoint({
      host: server.host,
      port: Number(port),
    }),
    sentinelPrimaryName: primary.name,
    sentinelUsername: server.username,
    sentinelPassword: server.password,
  };
}

export function getSshValues(server: Server, usesKey: boolean): Values {
  return {
    sshEnabled: true,
    sshHost: server.host,
    sshPort: server.port || String(CONNECTION_DEFAULTS.sshPort),
    sshUser: server.username,
    sshAuth: usesKey ? 'key' : 'password',
    sshPassword: server.password,
  };
}

export const serverEntries = {
  host: textSchema,
  port: textSchema,
  username: textSchema,
  password: textSchema,
};
