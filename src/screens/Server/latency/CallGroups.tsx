import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRows } from '../../../components/ui';
import { useCommandCatalog } from '../../../hooks/useCommandCatalog';
import { formatName } from '../../../lib/bytes/nameText';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatRelativeTime } from '../../../lib/format';
import {
  type CallGroup,
  findLoggedKey,
  groupCalls,
} from '../../../lib/latency/groupCalls';
import type { LoggedCall } from '../../../lib/server/slowLog';
import { CallRow } from '../calls/CallRow';
import { useCallSheet } from '../calls/useCallSheet';

/** What a log records about each call. */
export interface Measure<Entry> {
  name: 'duration' | 'request' | 'reply';
  getAmount: (call: Entry) => number;
  format: (amount: number) => string;
}

interface CallGroupsProps<Entry> {
  calls: readonly Entry[];
  measure: Measure<Entry>;
  node?: Endpoint;
}

/** The calls of a log by command and key, each with its worst call. */
export function CallGroups<Entry extends LoggedCall>({
  calls,
  measure: { name, getAmount, format },
  node,
}: CallGroupsProps<Entry>) {
  const { t } = useTranslation('latency');
  const catalog = useCommandCatalog();
  const showCall = useCallSheet(node);
  const groups = useMemo(
    () => groupCalls(calls, catalog, getAmount),
    [calls, catalog, getAmount],
  );

  const renderGroup = (group: CallGroup<Entry>) => {
    const { commandName, subject, worstCall, callerNames } = group;
    const count = group.callCount;
    const amount = format(getAmount(worstCall));
    const subjectText = subject === undefined ? '' : formatName(subject, 80);
    return (
      <CallRow
        key={group.id}
        commandLine={`${commandName} ${subjectText}`.trim()}
        details={[
          t('groups.callCount', { count }),
          callerNames.length > 1
            ? t('groups.clientCount', { count: callerNames.length })
            : callerNames.join(''),
          // No-break spaces keep the time on one line.
          formatRelativeTime(group.latestAtMs, Date.now()).replace(
            / /g,
            '\u00a0',
          ),
        ]}
        figure={amount}
        onPress={() =>
          showCall({
            title: t(`measures.${name}.title`, { amount }),
            message:
              count > 1 ? t(`measures.${name}.worst`, { count }) : undefined,
            call: worstCall,
            keyName: findLoggedKey(worstCall, catalog),
            callerNames,
          })
        }
      />
    );
  };

  return <ExpandableRows items={groups} renderRow={renderGroup} />;
}
