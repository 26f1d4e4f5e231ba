import { asBytes } from '../bytes/byteString';
import { toPreviewText } from '../bytes/escapedText';
import { AppError, type ErrorCode, hasErrorCode } from '../errors';

const PREVIEW_BYTE_COUNT = 60;

/** `offset` is that of the element of `input` that is not valid RESP2. */
export function createProtocolError(input: string, offset: number): AppError {
  const receivedBytes = input.slice(offset);
  const code = identifyProtocol(receivedBytes);
  return new AppError(code, 'Received bytes that are not RESP2', {
    detail: toPreviewText(asBytes(receivedBytes), PREVIEW_BYTE_COUNT),
  });
}

/** True if a request made the socket of a healthy server close, and would again. */
export function isSocketDroppedByRequest(error: unknown): error is AppError {
  return hasErrorCode(
    error,
    'connection.replyTooLarge',
    'connection.replyTooDeep',
    'connection.requestDropped',
  );
}

function identifyProtocol(bytes: string): ErrorCode {
  if (/^(HTTP\/|<)/.test(bytes)) return 'connection.httpServer';
  if (bytes.startsWith('SSH-')) return 'connection.sshServer';
  // The header of a TLS alert or handshake record.
  if (bytes.startsWith('\x15\x03') || bytes.startsWith('\x16\x03')) {
    return 'connection.tlsServer';
  }
  return 'connection.notResp';
}
