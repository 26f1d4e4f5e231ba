import type { Writer } from '../../lib/write/Writer';
import { useConfirm } from '../ui';
import { useWrite, type WriteRequest } from './useWrite';

/** A request for users' own commands, which may only read. */
export interface CommandRequest extends WriteRequest {
  isWrite: boolean;
}

/**
 * The returned function runs `task` on the write path if the commands write.
 * Otherwise it runs without a writer, and asks only if `alwaysConfirm` is set.
 * Rejects if the policy refuses or `task` fails.
 */
export function useCommandWrite() {
  const confirm = useConfirm();
  const { submitWrite } = useWrite();

  return async (
    request: CommandRequest,
    task: (writer?: Writer) => Promise<unknown>,
  ): Promise<void> => {
    if (request.isWrite) {
      const outcome = await submitWrite(request, task);
      if ('result' in outcome || outcome.status === 'cancelled') return;
      throw outcome.error;
    } else if (!request.alwaysConfirm || (await confirm(request))) {
      await task();
    }
  };
}
