import Timer from 'lucide-react-native/icons/timer';
import { describeTtlChange } from './describeJob';
import { SelectionTtlSheet } from './SelectionTtlSheet';
import { showErrorToast, useSheet } from '../ui';
import { useWrite } from '../write/useWrite';
import type { TtlOptions } from '../../lib/bulk/TtlWriter';
import type { ByteString } from '../../lib/bytes/byteString';
import { startKeyJob } from '../../store/bulkJobThunks';
import { useJobLauncher } from './useJobLauncher';

/**
 * Returns a function that asks for a TTL and sets it on `keys` as a bulk job.
 * It reports the result itself, and resolves with true if no key failed.
 */
export function useSelectionTtlJob() {
  const showSheet = useSheet();
  const launchJob = useJobLauncher();
  const { submitWrite } = useWrite();

  return async (keys: readonly ByteString[]): Promise<boolean> => {
    const options = await showSheet<TtlOptions | undefined>((close) => (
      <SelectionTtlSheet keyCount={keys.length} onClose={close} />
    ));
    if (options === undefined) return false;
    const texts = describeTtlChange(options, keys.length);
    const action = { kind: 'ttl', ...options } as const;
    // A blank field is the sheet's initial state, so it may be an oversight.
    const alwaysConfirm = options.ttlSeconds === null;
    const outcome = await submitWrite(
      { ...texts, icon: Timer, alwaysConfirm },
      (writer) => launchJob(startKeyJob(writer, { action, keys })),
    );
    if (outcome.error) showErrorToast(outcome.error);
    return 'result' in outcome && outcome.result;
  };
}
