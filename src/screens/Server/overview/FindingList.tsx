import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_STYLES } from '../../../components/severityStyles';
import {
  CARD_PADDING,
  FirstLineIcon,
  Icon,
  ListRow,
  RowGroup,
  Spinner,
  Text,
  Touchable,
} from '../../../components/ui';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { type Finding, needsAttention } from '../../../lib/findings/Finding';
import { groupBy } from '../../../lib/groupBy';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import { spacing } from '../../../theme';
import { useShowLocation } from '../hooks/useShowLocation';

interface FindingRowProps {
  finding: Finding;
  /** Names the cluster nodes that have the finding. */
  source?: string;
  onPress: () => void;
}

function FindingRow({ finding, source, onPress }: FindingRowProps) {
  const { t } = useTranslation('findings');
  const { severity, title, evidence, link } = finding;
  const rowProps = {
    'aria-label': `${t(`severity.${severity}`)}: ${title}`,
    accessibilityHint: [source, evidence, link?.label]
      .filter(Boolean)
      .join(' '),
    style: styles.row,
  };
  const content = (
    <>
      <FirstLineIcon variant="heading" {...SEVERITY_STYLES[severity]} />
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="heading" style={styles.fill}>
            {title}
          </Text>
          {link && (
            <FirstLineIcon
              variant="heading"
              icon={ChevronRight}
              size={16}
              color="secondaryText"
            />
          )}
        </View>
        {!!source && (
          <Text variant="dataSmall" color="secondaryText">
            {source}
          </Text>
        )}
        <Text variant="label" weight="regular" color="secondaryText">
          {evidence}
        </Text>
        {link && (
          <Text variant="label" weight="semibold" color="accentText">
            {link.label}
          </Text>
        )}
      </View>
    </>
  );
  if (link === undefined) {
    return (
      <View accessible {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  );
}

interface FindingListProps {
  findings: readonly Finding[];
  /** The nodes of a cluster, if the findings are those of all. */
  nodes?: readonly NodeStatus[];
  isLive: boolean;
  /** False until a second reading allows the findings that need a rate. */
  hasRates: boolean;
}

/** One row for each kind of finding, or one that says there is none. */
export function FindingList({
  findings,
  nodes,
  isLive,
  hasRates,
}: FindingListProps) {
  const { t } = useTranslation(['server', 'findings']);
  const openSection = useOpenSection();
  const showLocation = useShowLocation();
  const problems = findings.filter(needsAttention);

  if (problems.length === 0) {
    // Figures that have stopped updating do not show that a server is healthy.
    if (!isLive) return null;
    return (
      <RowGroup>
        <ListRow
          leading={
            hasRates ? (
              <Icon icon={CircleCheck} color="successText" />
            ) : (
              <Spinner />
            )
          }
          title={t(hasRates ? 'findings.none' : 'findings.pending')}
          subtitle={findings[0]?.title}
        />
      </RowGroup>
    );
  }

  const followLink = ({ link, address }: Finding) => {
    if (link?.target === 'Analysis') return openSection('Analysis');
    const node = nodes?.find((item) => item.address === address)?.endpoint;
    showLocation({ ...link?.target, ...(node && { node }) });
  };
  const describeSource = ({ address }: Finding, count: number) =>
    address && count > 0
      ? t('findings:andMore', { addresses: address, count })
      : address;

  return (
    <RowGroup>
      {[...groupBy(problems, ({ kind }) => kind).values()].map(
        ([finding, ...others]) => (
          <FindingRow
            key={finding.kind}
            finding={finding}
            source={nodes && describeSource(finding, others.length)}
            onPress={() => followLink(finding)}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  title: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  texts: { flex: 1, gap: 2 },
});
