import type * as resources from '../translations/resources/en';

type Resources = typeof resources;

/** `<namespace>.<name>` for each entry under `errors` in a translation namespace. */
export type ErrorCode = {
  [Namespace in keyof Resources]: Resources[Namespace] extends {
    errors: infer Errors;
  }
    ? `${Namespace}.${keyof Errors & string}`
    : never;
}[keyof Resources];

export type ErrorParams = Record<string, string | number>;

/** The serializable form of an error, as held in Redux state. */
export interface ErrorInfo {
  /** Selects the text that the user sees. */
  code: ErrorCode;
  /** Interpolation values for that text. Never a secret. */
  params?: ErrorParams;
  /** The server's or the platform's own message, shown verbatim. */
  detail?: string;
  /** The failure that led to this one. */
  cause?: ErrorInfo;
}

/** An expected failure. `message` is for developers; `info` is for the user. */
export class AppError extends Error {
  readonly info: ErrorInfo;
  /** True if a request was sent and got no reply, so the server may have run it. */
  isUnanswered = false;

  constructor(
    readonly code: ErrorCode,
    message: string,
    context: Omit<ErrorInfo, 'code'> = {},
  ) {
    super(message);
    this.info = { code, ...context };
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export function isUnanswered(error: unknown): error is AppError {
  return error instanceof AppError && error.isUnanswered;
}

/** True if an ACL denies the command or the server lacks it. */
export function isDenial(error: ErrorInfo | undefined): boolean {
  return (
    error?.code === 'connection.denied' ||
    error?.code === 'connection.unsupported'
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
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
export function toErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof AppError) return error.info;
  return isErrorInfo(error)
    ? error
    : { code: 'common.unexpected', detail: getErrorMessage(error) };
}
