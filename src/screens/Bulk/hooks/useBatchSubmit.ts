import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LaunchJob } from '../../../hooks/useJobLauncher';
import { useSession } from '../../../hooks/useSession';
import { type InvalidBatch, parseBatch } from '../../../lib/bulk/parseBatch';
import { summarizeBatch } from '../../../lib/bulk/summarizeBatch';
import { loadCommandCatalog } from '../../../lib/cli/commandCatalog';
import { runTaskInSlices } from '../../../lib/task';
import { startCommandJob } from '../../../store/bulkJobThunks';
import { useBatchConfirmation } from './useBatchConfirmation';

/** Takes `text` through the parser and the confirmation, and runs it. Errors last until `text` changes. */
export function useBatchSubmit(text: string, launchJob: LaunchJob) {
  const session = useSession();
  const confirmBatch = useBatchConfirmation();
  const [submittedText, setSubmittedText] = useState<string>();
  const [invalidBatch, setInvalidBatch] = useState<InvalidBatch>();

  const { run, isPending, error } = useAsyncAction(async () => {
    Keyboard.dismiss();
    setSubmittedText(text);
    setInvalidBatch(undefined);
    const batch = await runTaskInSlices(parseBatch(text));
    if (batch.kind === 'invalid') return setInvalidBatch(batch);

    const { lines } = batch;
    const catalog = await loadCommandCatalog(session);
    const summary = await runTaskInSlices(summarizeBatch(lines, catalog));
    if (!(await confirmBatch(lines.length, summary))) return;
    void launchJob(startCommandJob(session, lines, catalog));
  });

  const isCurrent = text === submittedText;
  return {
    submit: run,
    isPending,
    error: isCurrent ? error : undefined,
    invalidBatch: isCurrent ? invalidBatch : undefined,
  };
}
