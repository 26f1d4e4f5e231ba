import type { ByteString } from '../../src/lib/bytes/byteString';
import type {
  ClientIdentity,
  ConnectorOptions,
  Endpoint,
} from '../../src/lib/connection/Connector';
import {
  AppError,
  getErrorMessage,
  toErrorInfo,
  type ErrorInfo,
} from '../../src/lib/errors';
import type { TransportStage } from '../../src/lib/resp/RespTransport';

/**
 * Messages are JSON. One WebSocket carries either one connector, whose
 * transports are told apart by `id`, or one credential request.
 */
export type ProxyRequest = TransportRequest | CredentialRequest;

export type TransportRequest =
  | {
      type: 'connect';
      id: number;
      endpoint: Endpoint;
      options: ConnectorOptions;
    }
  | { type: 'write'; id: number; data: ByteString }
  | { type: 'close'; id: number };

export type CredentialRequest =
  | { type: 'parseSshKey'; text: string; passphrase?: string }
  | { type: 'parseCertificates'; text: string }
  | {
      type: 'parseClientIdentity';
      identity: ClientIdentity;
      passphrase?: string;
    };

export type TransportEvent =
  | { type: 'stage'; id: number; stage: TransportStage }
  | { type: 'open'; id: number }
  | { type: 'data'; id: number; data: ByteString }
  | { type: 'close'; id: number; error?: SerializedError };

export type CredentialResponse<Result = unknown> =
  { result: Result } | { error: SerializedError };

interface SerializedError extends ErrorInfo {
  message: string;
}

export function serializeError(error: unknown): SerializedError {
  return { ...toErrorInfo(error), message: getErrorMessage(error) };
}

export function deserializeError({
  code,
  message,
  ...context
}: SerializedError): AppError {
  return new AppError(code, message, context);
}
