import dayjs from 'dayjs';
import { t } from 'i18next';
import { TTL_OF_PERSISTENT_KEY } from './keys/ttl';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

// Constructing an Intl.NumberFormat is slow on Hermes.
const countFormat = new Intl.NumberFormat('en-US');

/** `48,213` */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** `412 B`, `1.2 KB`. Units are powers of 1024, as in the server's INFO. */
export function formatSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (roundToTenth(value) >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1024;
    unitIndex++;
  }
  const rounded = unitIndex === 0 ? Math.round(value) : roundToTenth(value);
  return `${rounded} ${SIZE_UNITS[unitIndex]}`;
}

/** The two largest units, rounded down: `8s`, `2m 03s`, `5h 12m`, `3d 4h`. */
export function formatDuration(totalSeconds: number): string {
  const days = Math.floor(totalSeconds / SECONDS_PER_DAY);
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR) % 24;
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE) % 60;
  const seconds = Math.floor(totalSeconds) % 60;
  const appendRemainder = (text: string, remainder: number, unit: string) =>
    remainder === 0 ? text : `${text} ${remainder}${unit}`;

  if (days > 0) return appendRemainder(`${formatCount(days)}d`, hours, 'h');
  if (hours > 0) return appendRemainder(`${hours}h`, minutes, 'm');
  // Seconds keep two digits so that a countdown keeps its width.
  if (minutes > 0) return `${minutes}m ${String(seconds).padStart(2, '0')}s`;
  return `${seconds}s`;
}

export function formatTtl(ttlSeconds: number): string {
  return ttlSeconds === TTL_OF_PERSISTENT_KEY
    ? t('format.noExpiry')
    : formatDuration(Math.max(0, ttlSeconds));
}

/** `0.4 ms`, `24 ms`, `1.5 s` */
export function formatMilliseconds(durationMs: number): string {
  const roundedMs = Math.round(durationMs);
  if (roundedMs >= 1000) return `${roundToTenth(durationMs / 1000)} s`;
  return `${durationMs < 10 ? roundToTenth(durationMs) : roundedMs} ms`;
}

/** `423 µs`, `24 ms`, for durations that the server measures in microseconds. */
export function formatLatency(durationMs: number): string {
  if (durationMs > 0 && durationMs < 0.001) return '<1 µs';
  return durationMs < 1
    ? `${Math.round(durationMs * 1000)} µs`
    : formatMilliseconds(durationMs);
}

/** `fraction` runs from 0 to 1. */
export function formatPercent(fraction: number, fractionDigits = 0): string {
  return `${(fraction * 100).toFixed(fractionDigits)}%`;
}

/** `Just now`, `5 min ago`, `2 h ago`, `Yesterday`, `3 Jan`, `3 Jan 2025` */
export function formatRelativeTime(timestampMs: number, nowMs: number): string {
  const time = dayjs(timestampMs);
  const now = dayjs(nowMs);
  const minutes = now.diff(time, 'minute');

  if (minutes < 1) return t('format.justNow');
  if (minutes < 60) return t('format.minutesAgo', { minutes });
  const hours = now.diff(time, 'hour');
  if (hours < 24) return t('format.hoursAgo', { hours });
  if (time.isSame(now.subtract(1, 'day'), 'day')) return t('format.yesterday');
  return time.format(now.diff(time, 'month') < 11 ? 'D MMM' : 'D MMM YYYY');
}

/** `09:41:07.412`, in the device's time zone. */
export function formatClockTime(timestampMs: number): string {
  return dayjs(timestampMs).format('HH:mm:ss.SSS');
}

/** `10 Jan 2027, 09:41:07`, in the device's time zone. */
export function formatDateTime(timestampMs: number): string {
  return dayjs(timestampMs).format('D MMM YYYY, HH:mm:ss');
}
