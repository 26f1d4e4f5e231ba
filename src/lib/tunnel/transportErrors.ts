import { formatEndpoint, type Endpoint } from '../connection/Connector';
import { AppError, type ErrorCode } from '../errors';

export function createCancelledError(): AppError {
  return new AppError('transport.cancelled', 'Transport is closed');
}

/** An error whose text names `endpoint` as `{{address}}`. */
export function createEndpointError(
  code: ErrorCode,
  endpoint: Endpoint,
  detail?: string,
): AppError {
  const address = formatEndpoint(endpoint);
  return new AppError(
    code,
    `${code} for ${address}: ${detail ?? 'no detail'}`,
    {
      params: { address },
      detail,
    },
  );
}
