import { useTranslation } from 'react-i18next';
import { createFlushConfirmation } from '../../../components/write/createFlushConfirmation';
import { markCode, Notice } from '../../../components/ui';
import type { CommandRequest } from '../../../components/write/useCommandWrite';
import { useAppSelector, useAppStore } from '../../../hooks/useAppStore';
import { formatLiveCommand, type ParsedLine } from '../../../lib/cli/cliEntry';
import {
  type CommandCatalog,
  findRoutingKey,
} from '../../../lib/cli/commandCatalog';
import {
  findRiskyCommandName,
  isWriteCommand,
} from '../../../lib/cli/commandRules';
import type { SocketState } from '../../../lib/cli/SocketState';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { selectActiveConnectionName } from '../../../store/selectors';
import { CommandRow } from '../components/CommandRow';

/** The returned function describes a command for its confirmation, which a risky one always gets. */
export function useCommandRequest(catalog: CommandCatalog) {
  const { t } = useTranslation('cli');
  const store = useAppStore();
  const connectionName = useAppSelector(selectActiveConnectionName);

  return (parsedLine: ParsedLine, socketState: SocketState): CommandRequest => {
    const { targetDbIndex: dbIndex, pinnedEndpoint } = socketState;
    const { args } = parsedLine;
    const isWrite = isWriteCommand(
      args,
      catalog,
      socketState.queuedCommands ?? [],
    );
    const riskyName = findRiskyCommandName(args);

    const { keylessEndpoint } = store.getState().cli;
    const isKeyless = findRoutingKey(args, catalog) === undefined;
    const node =
      isKeyless && keylessEndpoint && (pinnedEndpoint ?? keylessEndpoint);
    const isFlush = riskyName === 'FLUSHDB' || riskyName === 'FLUSHALL';
    const topic = riskyName ?? 'write';
    // A flush of one node must not read like a flush of the cluster.
    const context = node && isFlush ? 'node' : undefined;
    return {
      title: t(`confirm.${topic}.title`, { dbIndex, context }),
      message:
        topic === 'write' && isKeyless
          ? t('confirm.write.keylessMessage')
          : t(`confirm.${topic}.message`, { dbIndex, context }),
      confirmLabel: t(`confirm.${topic}.button`, { context }),
      changeTitle: t('changeTitle'),
      isDestructive: isWrite && riskyName !== undefined,
      content: (
        <>
          <CommandRow
            command={formatLiveCommand(parsedLine)}
            catalog={catalog}
          />
          {node && (
            <Notice
              tone="warning"
              message={t('confirm.oneNode', {
                address: markCode(formatEndpoint(node)),
              })}
            />
          )}
        </>
      ),
      isWrite,
      dbIndex,
      alwaysConfirm: riskyName !== undefined,
      typedConfirmation: isFlush
        ? createFlushConfirmation(connectionName, dbIndex)
        : undefined,
    };
  };
}
