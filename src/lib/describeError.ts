import { t } from 'i18next';
import { toErrorInfo } from './errors';

export interface ErrorDescription {
  /** What happened, in the user's words. */
  message: string;
  /** The server's or the platform's own message. */
  detail?: string;
}

/** Accepts an ErrorInfo or anything thrown. */
export function describeError(error: unknown): ErrorDescription {
  const { code, params, detail, cause } = toErrorInfo(error);
  const message = t(code.replace('.', ':errors.'), {
    ...params,
    defaultValue: t('errors.unexpected'),
  });
  // The message of a wrapper already says that the connection dropped.
  const isCauseShown = cause && cause.code !== 'connection.lost';
  return {
    message,
    detail: detail ?? (isCauseShown ? describeError(cause).message : undefined),
  };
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
