import type { ErrorInfo } from '../errors';

/** True if an ACL denies the command or the server lacks it. */
export function isDenial(error: ErrorInfo | undefined): boolean {
  return (
    error?.code === 'connection.denied' ||
    error?.code === 'connection.unsupported'
  );
}
