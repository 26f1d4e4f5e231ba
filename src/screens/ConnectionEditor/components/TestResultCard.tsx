import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  type IconComponent,
  RichText,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import type { ServerProfile } from '../../../lib/connection/serverProfile';
import type { TestStage } from '../../../lib/connection/testConnection';
import { describeError } from '../../../lib/describeError';
import { formatMilliseconds } from '../../../lib/format';
import { type ColorName, spacing, useTheme, withAlpha } from '../../../theme';
import type { TestProgress } from '../hooks/useConnectionTest';

type Appearance = { icon: IconComponent; color: ColorName };

const STAGE_APPEARANCES = {
  passed: { icon: Check, color: 'successText' },
  running: { icon: Ellipsis, color: 'accentText' },
  failed: { icon: X, color: 'dangerText' },
  pending: { icon: Minus, color: 'secondaryText' },
} satisfies Record<string, Appearance>;

function getStageState(
  stage: TestStage,
  { stages, currentStage, result }: TestProgress,
): keyof typeof STAGE_APPEARANCES {
  if (result?.isSuccess) return 'passed';
  const lastStage = result?.failedStage ?? currentStage;
  if (stage === lastStage) return result ? 'failed' : 'running';
  const lastIndex = stages.findIndex((candidate) => candidate === lastStage);
  return stages.indexOf(stage) < lastIndex ? 'passed' : 'pending';
}

function Stages({ progress }: { progress: TestProgress }) {
  const { t } = useTranslation('connections');
  return (
    <View style={styles.stages}>
      {progress.stages.map((stage) => {
        const state = getStageState(stage, progress);
        const name = t(`test.stages.${stage}`);
        return (
          <View
            key={stage}
            accessible
            aria-label={t(`test.stageStates.${state}`, { stage: name })}
            style={styles.stage}
          >
            <Icon size={14} {...STAGE_APPEARANCES[state]} />
            <Text
              variant="caption"
              color={state === 'failed' ? 'dangerText' : 'secondaryText'}
            >
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function ServerLabel({ profile }: { profile: ServerProfile }) {
  const { t } = useTranslation('connections');
  const { product, mode, isReplica } = profile;
  const parts = [
    product && `${product.name} ${product.version}`,
    mode === 'cluster' && t('test.cluster'),
    isReplica && t('test.replica'),
  ];
  return (
    <Text variant="caption" color="secondaryText">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function useHeading({ result }: TestProgress): Appearance & { title: string } {
  const { t } = useTranslation('connections');
  if (!result) {
    return { icon: PlugZap, color: 'secondaryText', title: t('test.running') };
  }
  if (result.isSuccess) {
    const duration = formatMilliseconds(result.roundTripMs);
    const title = t('test.pong', { duration });
    return { icon: CircleCheck, color: 'successText', title };
  }
  const stage = t(`test.stages.${result.failedStage}`);
  const title = t('test.failed', { stage });
  return { icon: CircleAlert, color: 'dangerText', title };
}

export function TestResultCard({ progress }: { progress: TestProgress }) {
  const { colors } = useTheme();
  const { icon, color, title } = useHeading(progress);
  const { result } = progress;
  const error = result?.isSuccess === false && describeError(result.error);
  useAnnouncement(error ? `${title}. ${error.message}` : title);

  return (
    <Card
      style={[styles.card, { borderColor: withAlpha(colors[color], 0.35) }]}
    >
      <View style={styles.heading}>
        <Icon icon={icon} color={color} />
        <Text variant="heading" color={color} style={styles.title}>
          {title}
        </Text>
        {result?.isSuccess && <ServerLabel profile={result.profile} />}
      </View>
      {error && (
        <RichText variant="label" weight="regular">
          {error.message}
        </RichText>
      )}
      {error && !!error.detail && (
        <Text selectable variant="dataSmall" color="secondaryText">
          {error.detail}
        </Text>
      )}
      <Stages progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  stages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
