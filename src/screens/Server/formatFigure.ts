import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatDateTime } from '../../lib/format';

/** A figure that the server does not report is shown as unknown, never as zero. */
export function formatFigure(
  value: number | undefined,
  format: (value: number) => string,
): string {
  return value === undefined ? t('server:unknownValue') : format(value);
}

/** `09:41:07`, in the device's time zone. */
export function formatTime(timestampMs: number): string {
  return dayjs(timestampMs).format('HH:mm:ss');
}

/** Like `formatTime`, with the date unless it is today's. */
export function formatShortDateTime(timestampMs: number): string {
  return dayjs(timestampMs).isSame(Date.now(), 'day')
    ? formatTime(timestampMs)
    : formatDateTime(timestampMs);
}
