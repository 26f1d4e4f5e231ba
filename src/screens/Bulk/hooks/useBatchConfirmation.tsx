import { useTranslation } from 'react-i18next';
import { createFlushConfirmation } from '../../../components/createFlushConfirmation';
import { markCode, Notice, useConfirm } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { BatchSummary } from '../../../lib/bulk/summarizeBatch';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { getFirstPrimary } from '../../../lib/connection/getFirstPrimary';
import { selectActiveConnectionName } from '../../../store/selectors';
import { WriteCounts } from '../components/WriteCounts';

/** The returned function asks once about all the writes and risky commands of a batch. It resolves with true to run. */
export function useBatchConfirmation() {
  const { t } = useTranslation('bulk');
  const session = useSession();
  const confirm = useConfirm();
  const { confirmWrite } = useWriteGuard();
  const connectionName = useAppSelector(selectActiveConnectionName);

  const listWarnings = (summary: BatchSummary): string[] => {
    const warnings: string[] = [...summary.riskyNames].map((name) =>
      t(`batch.confirm.${name}`),
    );
    if (summary.selectedDatabases.size > 0) {
      const databases = [...summary.selectedDatabases].join(', ');
      warnings.push(t('batch.confirm.select', { databases }));
    }
    if (summary.hasKeylessWrite && session.state.profile?.mode === 'cluster') {
      const address = formatEndpoint(getFirstPrimary(session.main).endpoint);
      warnings.push(t('batch.confirm.oneNode', { address: markCode(address) }));
    }
    return warnings;
  };

  return async (commandCount: number, summary: BatchSummary) => {
    const { writeCounts, riskyNames } = summary;
    const writeCount = [...writeCounts.values()].reduce((a, b) => a + b, 0);
    if (writeCount === 0 && riskyNames.size === 0) return true;

    const options = {
      title: t('batch.confirm.title', { count: commandCount }),
      confirmLabel: t('batch.confirm.button'),
      content: (
        <>
          {writeCount > 0 && <WriteCounts countByName={writeCounts} />}
          {listWarnings(summary).map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </>
      ),
    };
    if (writeCount === 0) return confirm(options);

    // After a SELECT, the session's index may not be the one that is flushed.
    const typedConfirmation =
      summary.selectedDatabases.size > 0
        ? { acceptedTexts: [connectionName] }
        : createFlushConfirmation(connectionName, session.dbIndex);
    const hasFlush = riskyNames.has('FLUSHDB') || riskyNames.has('FLUSHALL');
    return confirmWrite({
      ...options,
      message: t('batch.confirm.writes', { count: writeCount }),
      isDestructive: riskyNames.size > 0,
      alwaysConfirm: true,
      typedConfirmation: hasFlush ? typedConfirmation : undefined,
    });
  };
}
