import { t } from 'i18next';
import { type ErrorInfo, toErrorInfo } from './errors';

export interface ErrorDescription {
  /** What happened, in the user's words. */
  message: string;
  /** The server's or the platform's own message. */
  detail?: string;
}

function isErrorInfo(value: unknown): value is ErrorInfo {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value
  );
}

/** Accepts an ErrorInfo or anything thrown. */
export function describeError(error: unknown): ErrorDescription {
  const { code, params, detail } = isErrorInfo(error)
    ? error
    : toErrorInfo(error);
  const message = t(code.replace('.', ':errors.'), {
    ...params,
    defaultValue: t('errors.unexpected'),
  });
  return { message, detail };
}

/** Returns the user's message for what `parse` throws, or undefined if it succeeds. */
export function findParseError(parse: () => unknown): string | undefined {
  try {
    parse();
    return undefined;
  } catch (error) {
    return describeError(error).message;
  }
}
