import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsCluster } from '../../hooks/useIsCluster';
import type { ServerCondition } from '../../lib/connection/serverCondition';
import { conditionBannerToggled } from '../../store/sessionSlice';
import { spacing } from '../../theme';
import {
  type IconComponent,
  Notice,
  ProgressBar,
  Text,
  type Tone,
  Touchable,
} from '../ui';
import { describeCondition } from './describeCondition';
import { useStopScriptAction } from './useStopScriptAction';

/** A warning can pass by itself, and a danger needs someone to act. */
const APPEARANCE_BY_KIND: Record<
  ServerCondition['kind'],
  { tone: Tone; icon: IconComponent }
> = {
  loading: { tone: 'warning', icon: Hourglass },
  writePause: { tone: 'warning', icon: CirclePause },
  unresponsive: { tone: 'warning', icon: Hourglass },
  busy: { tone: 'danger', icon: OctagonAlert },
  primaryDown: { tone: 'danger', icon: Unlink },
  persistenceFailed: { tone: 'danger', icon: HardDrive },
  outOfMemory: { tone: 'danger', icon: MemoryStick },
  clusterDown: { tone: 'danger', icon: ServerCrash },
};

/** A condition can last for the whole visit, so a tap folds its banner to the title on every screen. */
export function ConditionNotice({ condition }: { condition: ServerCondition }) {
  const dispatch = useAppDispatch();
  const isCollapsed = useAppSelector(
    (state) => state.session.collapsedConditionKind === condition.kind,
  );
  const { title, message, caption } = describeCondition(
    condition,
    useIsCluster(),
  );
  const action = useStopScriptAction(condition);
  const progress =
    condition.kind === 'loading' ? condition.progress : undefined;
  const notice = { ...APPEARANCE_BY_KIND[condition.kind], title };

  const figures = caption !== '' && (
    <View style={{ gap: spacing.xs, marginTop: spacing.xs }}>
      {progress !== undefined && (
        <ProgressBar label={title} progress={progress} />
      )}
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
  if (action) {
    return (
      <Notice {...notice} message={message} action={action}>
        {figures}
      </Notice>
    );
  }
  return (
    <Touchable
      aria-label={isCollapsed ? title : `${title}. ${message} ${caption}`}
      aria-expanded={!isCollapsed}
      feedback="opacity"
      onPress={() => dispatch(conditionBannerToggled())}
    >
      {isCollapsed ? (
        <Notice {...notice} trailingIcon={ChevronDown} />
      ) : (
        <Notice {...notice} message={message} trailingIcon={ChevronUp}>
          {figures}
        </Notice>
      )}
    </Touchable>
  );
}
