import Timer from 'lucide-react-native/icons/timer';
import { describeTtlChange } from '../components/bulk/describeJob';
import { SelectionTtlSheet } from '../components/bulk/SelectionTtlSheet';
import { useSheet } from '../components/ui';
import type { TtlOptions } from '../lib/bulk/TtlWriter';
import type { ByteString } from '../lib/bytes/byteString';
import { startKeyJob } from '../store/bulkJobThunks';
import { useJobLauncher } from './useJobLauncher';
import { useSession } from './useSession';
import { useWriteGuard } from './useWriteGuard';

/**
 * Returns a function that asks for a TTL and sets it on `keys` as a bulk job.
 * It reports the result itself, and resolves with true if no key failed.
 */
export function useSelectionTtlJob() {
  const session = useSession();
  const showSheet = useSheet();
  const launchJob = useJobLauncher();
  const { confirmWrite } = useWriteGuard();

  return async (keys: readonly ByteString[]): Promise<boolean> => {
    const options = await showSheet<TtlOptions | undefined>((close) => (
      <SelectionTtlSheet keyCount={keys.length} onClose={close} />
    ));
    if (options === undefined) return false;
    const texts = describeTtlChange(options, keys.length);
    if (!(await confirmWrite({ ...texts, icon: Timer }))) return false;
    return launchJob(
      startKeyJob(session, { action: { kind: 'ttl', ...options }, keys }),
    );
  };
}
