import { Badge } from '../../../components/ui';
import type { Change, ChangeStatus } from '../../../lib/changes/Change';
import { describeStatus } from '../../../lib/changes/describeChange';
import type { ColorName } from '../../../theme';

const COLOR_BY_STATUS: Record<ChangeStatus, ColorName> = {
  running: 'accentText',
  applied: 'successText',
  partial: 'accentText',
  unknown: 'accentText',
  notApplied: 'dangerText',
  unchanged: 'secondaryText',
};

export function StatusBadge({ change }: { change: Change }) {
  return (
    <Badge
      label={describeStatus(change)}
      color={change.isReverted ? undefined : COLOR_BY_STATUS[change.status]}
    />
  );
}
