import { t } from 'i18next';

/** A figure that the server does not report is shown as unknown, never as zero. */
export function formatFigure(
  value: number | undefined,
  format: (value: number) => string,
): string {
  return value === undefined ? t('server:unknownValue') : format(value);
}
