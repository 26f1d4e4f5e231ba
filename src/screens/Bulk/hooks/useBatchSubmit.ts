import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCommandWrite } from '../../../components/write/useCommandWrite';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LaunchJob } from '../../../components/bulk/useJobLauncher';
import { useWorkspace } from '../../../hooks/useSession';
import { type InvalidBatch, parseBatch } from '../../../lib/bulk/parseBatch';
import { summarizeBatch } from '../../../lib/bulk/summarizeBatch';
import { runTaskInSlices } from '../../../lib/task';
import { startCommandJob } from '../../../store/bulkJobThunks';
import { loadCommandCatalog } from '../../../store/queries/commandQueries';
import { useBatchRequest } from './useBatchRequest';

/** Takes `text` through the parser and the confirmation, and runs it. Errors last until `text` changes. */
export function useBatchSubmit(text: string, launchJob: LaunchJob) {
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const createRequest = useBatchRequest();
  const runWithPolicy = useCommandWrite();
  const [submittedText, setSubmittedText] = useState<string>();
  const [invalidBatch, setInvalidBatch] = useState<InvalidBatch>();

  const { run, isPending, error } = useAsyncAction(async () => {
    Keyboard.dismiss();
    setSubmittedText(text);
    setInvalidBatch(undefined);
    const catalog = await dispatch(loadCommandCatalog(workspace.session));
    const batch = await runTaskInSlices(parseBatch(text, catalog));
    if (batch.kind === 'invalid') return setInvalidBatch(batch);

    const { lines } = batch;
    const knownSecrets = await workspace.cli.loadKnownSecrets();
    const summary = await runTaskInSlices(summarizeBatch(lines, catalog));
    await runWithPolicy(createRequest(lines.length, summary), (writer) =>
      launchJob(
        startCommandJob(workspace, lines, { catalog, knownSecrets }, writer),
      ),
    );
  });

  const isCurrent = text === submittedText;
  return {
    submitBatch: run,
    isPending,
    error: isCurrent ? error : undefined,
    invalidBatch: isCurrent ? invalidBatch : undefined,
  };
}
