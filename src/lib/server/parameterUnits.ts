import { t } from 'i18next';
import { formatDuration, formatLatency, formatSize } from '../format';

const SIZE_PARAMETER =
  /^(maxmemory(-clients)?|repl-backlog-size|proto-max-bulk-len|client-query-buffer-limit|auto-aof-rewrite-min-size|cluster-link-sendbuf-limit|.+-bytes|.+-max-(listpack|ziplist)-value|commandlog-.+-larger-than)$/;
const UNIT_MS_BY_PATTERN: [RegExp, number][] = [
  [/^(slowlog-log|commandlog-execution)-slower-than$/, 0.001],
  [
    /^(latency-monitor-threshold|busy-reply-threshold|lua-time-limit|cluster-node-timeout)$/,
    1,
  ],
  [
    /^((repl-|shutdown-|tls-session-cache-)?timeout|tcp-keepalive|repl-backlog-ttl|repl-ping-(replica|slave)-period|repl-diskless-sync-delay|min-(replicas|slaves)-max-lag)$/,
    1000,
  ],
  [/^lfu-decay-time$/, 60_000],
];
const UNLIMITED_AT_ZERO =
  /^(maxmemory(-clients)?|cluster-link-sendbuf-limit|stream-node-max-bytes|repl-backlog-ttl)$/;
const OFF_AT_ZERO =
  /^(timeout|tcp-keepalive|latency-monitor-threshold|lfu-decay-time|min-(replicas|slaves)-max-lag)$/;
const OFF_BELOW_ZERO = /-(slower|larger)-than$/;
const TYPED_SIZE = /^(\d+(?:\.\d+)?)\s*([kmgt]?)b$/i;

function formatSeconds(seconds: number): string {
  return formatDuration(seconds).replace(' 00s', '');
}

function describeNumber(name: string, value: number): string | undefined {
  if (value < 0) {
    return OFF_BELOW_ZERO.test(name) ? t('config:units.off') : undefined;
  }
  if (value === 0 && OFF_AT_ZERO.test(name)) return t('config:units.off');
  if (value === 0 && UNLIMITED_AT_ZERO.test(name)) {
    return t('config:units.unlimited');
  }
  if (SIZE_PARAMETER.test(name)) return formatSize(value);
  const [, unitMs] =
    UNIT_MS_BY_PATTERN.find(([pattern]) => pattern.test(name)) ?? [];
  if (unitMs === undefined) return undefined;
  const durationMs = value * unitMs;
  return unitMs < 1000 && durationMs < 60_000
    ? formatLatency(durationMs)
    : formatSeconds(durationMs / 1000);
}

/** `value` has pairs of seconds and changes. */
function describeSavePoints(value: string): string | undefined {
  if (value === '') return t('config:units.off');
  if (!/^\d+ \d+( \d+ \d+)*$/.test(value)) return undefined;
  return [...value.matchAll(/(\d+) (\d+)/g)]
    .map(([, seconds, changes]) =>
      t('config:units.savePoint', {
        duration: formatSeconds(Number(seconds)),
        count: Number(changes),
      }),
    )
    .join(' · ');
}

/** For each class of client, `value` has a hard limit, a soft limit and the seconds for the latter. */
function describeBufferLimits(value: string): string | undefined {
  if (!/^(\w+( \d+){3} ?)+$/.test(value)) return undefined;
  return [...value.matchAll(/(\w+) (\d+) (\d+) (\d+)/g)]
    .map(([, clientClass, ...numbers]) => {
      const [hardBytes = 0, softBytes = 0, seconds = 0] = numbers.map(Number);
      const softLimit = t('config:units.softLimit', {
        size: formatSize(softBytes),
        duration: formatSeconds(seconds),
      });
      const limits = [
        ...(hardBytes > 0 ? [formatSize(hardBytes)] : []),
        ...(softBytes > 0 ? [softLimit] : []),
      ];
      return `${clientClass}: ${limits.join(', ') || t('config:units.unlimited')}`;
    })
    .join(' · ');
}

/** Returns `value` in readable units, if `name` is known to hold sizes or durations. */
export function describeParameterValue(
  name: string,
  value: string,
): string | undefined {
  if (name === 'save') return describeSavePoints(value);
  if (name === 'client-output-buffer-limit') return describeBufferLimits(value);
  return /^-?\d+$/.test(value)
    ? describeNumber(name, Number(value))
    : undefined;
}

/** Turns a size that is typed as the app shows it, such as `1.5 GB`, into bytes. Other text is only trimmed. */
export function normalizeParameterValue(name: string, text: string): string {
  const value = text.trim();
  const [, amount, prefix = ''] = TYPED_SIZE.exec(value) ?? [];
  if (amount === undefined || !SIZE_PARAMETER.test(name)) return value;
  const exponent = ['', 'k', 'm', 'g', 't'].indexOf(prefix.toLowerCase());
  return String(Math.round(Number(amount) * 1024 ** exponent));
}

/** Returns the bytes of a normalized size. The server reads `k`, `m` and `g` as powers of 1,000. */
export function parseSizeValue(value: string): number | undefined {
  const [, amount, prefix = ''] = /^(\d+)([kmg]?)$/i.exec(value) ?? [];
  if (amount === undefined) return undefined;
  const exponent = ['', 'k', 'm', 'g'].indexOf(prefix.toLowerCase());
  return Number(amount) * 1000 ** exponent;
}
