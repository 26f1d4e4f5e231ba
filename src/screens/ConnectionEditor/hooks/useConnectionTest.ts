import { useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import {
  isHostKeyError,
  useHostKeyPrompt,
} from '../../../components/connections/useHostKeyPrompt';
import { usePrimaryPrompt } from '../../../components/connections/usePrimaryPrompt';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useJobSlot } from '../../../hooks/useJobSlot';
import {
  listTestStages,
  testConnection,
  type TestResult,
  type TestStage,
} from '../../../lib/connection/testConnection';
import {
  type ConnectionDraft,
  toFormValues,
} from '../../../lib/connectionList/connectionForm';
import { convertToSentinel } from '../../../lib/connectionList/convertToSentinel';
import { validateSecrets } from '../../../lib/connectionList/validateConnectionForm';
import { AppError, type ErrorInfo } from '../../../lib/errors';
import { useChangeValues } from './useChangeValues';

export interface TestProgress {
  stages: TestStage[];
  currentStage?: TestStage;
  /** Absent while the test runs. */
  result?: TestResult;
}

/** Tests the form's current values. Any edit cancels the test and clears its result. */
export function useConnectionTest(
  submitDraft: () => Promise<ConnectionDraft | undefined>,
) {
  const { createConnector } = useServices();
  const form = useForm();
  const changeValues = useChangeValues();
  const promptForHostKey = useHostKeyPrompt();
  const promptForPrimary = usePrimaryPrompt();
  const [progress, setProgress] = useState<TestProgress>();
  const testSlot = useJobSlot();

  useEffect(() => {
    const cancelTest = () => {
      testSlot.abort();
      setProgress(undefined);
    };
    return form.subscribe(cancelTest, { values: true });
  }, [form, testSlot]);

  /** Returns true if the user's answer changed the form, so that another test can pass. */
  const resolveError = async (draft: ConnectionDraft, error: ErrorInfo) => {
    if (isHostKeyError(error)) {
      const fingerprint = await promptForHostKey(draft.connection, error);
      if (!fingerprint) return false;
      changeValues({
        sshHostKeyFingerprint: fingerprint,
        sshHostKeyAddress: toFormValues(draft).sshHostKeyAddress,
      });
      return true;
    }
    if (error.code !== 'cluster.isSentinel') return false;
    const primaryName = await promptForPrimary(error);
    if (!primaryName) return false;
    const values = toFormValues(convertToSentinel(draft, primaryName));
    changeValues({
      sentinelEnabled: true,
      sentinelAddresses: values.sentinelAddresses,
      sentinelPrimaryName: values.sentinelPrimaryName,
      sentinelUsername: values.sentinelUsername,
      sentinelPassword: values.sentinelPassword,
    });
    return true;
  };

  const runTest = async (): Promise<void> => {
    // Submitting may itself change the host field, so the job starts after that call.
    const submission = submitDraft();
    const signal = testSlot.start();
    const draft = await submission;
    if (!draft || signal.aborted) return;

    // A secret that may stay blank for a save is required for a test.
    const [missingSecret] = Object.values(validateSecrets(toFormValues(draft)));
    if (missingSecret) {
      throw new AppError(missingSecret.code, 'A required secret is blank');
    }

    const stages = listTestStages(draft.connection);
    setProgress({ stages, currentStage: stages[0] });
    const result = await testConnection({
      ...draft,
      createConnector,
      signal,
      onStage: (currentStage) => {
        if (!signal.aborted) setProgress({ stages, currentStage });
      },
    });
    if (signal.aborted) return;
    // An error that the user's answer settles is not shown as a failure.
    if (!result.isSuccess && (await resolveError(draft, result.error))) {
      return runTest();
    }
    if (!signal.aborted) setProgress({ stages, result });
  };

  return { ...useAsyncAction(runTest), progress };
}
