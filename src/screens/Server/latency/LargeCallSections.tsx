import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components/ui';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatSize } from '../../../lib/format';
import type { LargeCall, LargeCalls } from '../../../lib/latency/largeCalls';
import { CallGroups } from './CallGroups';

const getAmount = ({ byteCount }: LargeCall) => byteCount;

interface LargeCallSectionsProps {
  largeCalls: LargeCalls;
  node?: Endpoint;
}

/** A log without entries has no section. */
export function LargeCallSections({
  largeCalls: { requests, replies },
  node,
}: LargeCallSectionsProps) {
  const { t } = useTranslation('latency');
  const logs = [
    { name: 'reply', calls: replies },
    { name: 'request', calls: requests },
  ] as const;
  return logs
    .filter(({ calls }) => calls.length > 0)
    .map(({ name, calls }) => (
      <Fragment key={name}>
        <SectionLabel title={t(`largeCalls.${name}`)} />
        <CallGroups
          calls={calls}
          measure={{ name, getAmount, format: formatSize }}
          node={node}
        />
      </Fragment>
    ));
}
