import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import { useIsCluster } from '../../hooks/useIsCluster';
import type { ServerCondition } from '../../lib/connection/serverCondition';
import { spacing } from '../../theme';
import { bannerStyle } from '../OfflineBanner';
import {
  type IconComponent,
  Notice,
  ProgressBar,
  Text,
  type Tone,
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

export function ConditionBanner({ condition }: { condition: ServerCondition }) {
  const { caption, ...texts } = describeCondition(condition, useIsCluster());
  const action = useStopScriptAction(condition);
  const progress =
    condition.kind === 'loading' ? condition.progress : undefined;
  return (
    <Notice
      {...APPEARANCE_BY_KIND[condition.kind]}
      {...texts}
      action={action}
      style={bannerStyle}
    >
      {caption !== '' && (
        <View style={{ gap: spacing.xs, marginTop: spacing.xs }}>
          {progress !== undefined && (
            <ProgressBar label={texts.title} progress={progress} />
          )}
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
      )}
    </Notice>
  );
}
