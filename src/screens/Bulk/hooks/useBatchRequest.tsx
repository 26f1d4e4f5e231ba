import { useTranslation } from 'react-i18next';
import { createFlushConfirmation } from '../../../components/write/createFlushConfirmation';
import { markCode, Notice } from '../../../components/ui';
import type { CommandRequest } from '../../../components/write/useCommandWrite';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import type { BatchSummary } from '../../../lib/bulk/summarizeBatch';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { getFirstPrimary } from '../../../lib/connection/getFirstPrimary';
import { selectActiveConnectionName } from '../../../store/selectors';
import { WriteCounts } from '../components/WriteCounts';

/** The returned function describes all the writes and risky commands of a batch for one confirmation. */
export function useBatchRequest() {
  const { t } = useTranslation('bulk');
  const session = useSession();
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

  return (commandCount: number, summary: BatchSummary): CommandRequest => {
    const { writeCounts, riskyNames } = summary;
    const writeCount = [...writeCounts.values()].reduce((a, b) => a + b, 0);

    const options = {
      isWrite: writeCount > 0,
      alwaysConfirm: writeCount > 0 || riskyNames.size > 0,
      title: t('batch.confirm.title', { count: commandCount }),
      confirmLabel: t('batch.confirm.button'),
      changeTitle: t('batch.changeTitle'),
      content: (
        <>
          {writeCount > 0 && <WriteCounts countByName={writeCounts} />}
          {listWarnings(summary).map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </>
      ),
    };
    if (writeCount === 0) return options;

    // After a SELECT, the session's index may not be the one that is flushed.
    const typedConfirmation =
      summary.selectedDatabases.size > 0
        ? { acceptedTexts: [connectionName] }
        : createFlushConfirmation(connectionName, session.dbIndex);
    const hasFlush = riskyNames.has('FLUSHDB') || riskyNames.has('FLUSHALL');
    return {
      ...options,
      message: t('batch.confirm.writes', { count: writeCount }),
      isDestructive: riskyNames.size > 0,
      typedConfirmation: hasFlush ? typedConfirmation : undefined,
    };
  };
}
