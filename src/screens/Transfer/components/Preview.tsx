import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FailureList } from '../../../components/bulk/FailureList';
import { PagedRowGroup } from '../../../components/bulk/PagedRowGroup';
import { SourceNotices } from '../../../components/transfer/SourceNotices';
import {
  Card,
  KeyName,
  ListRow,
  Notice,
  RowGroup,
  Stat,
  StatRow,
  SwitchRow,
  Text,
  useSheet,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { formatCount } from '../../../lib/format';
import type { DifferenceSummary } from '../../../lib/transfer/keyDifference';
import type { KeyDifference } from '../../../lib/transfer/previewImport';
import {
  type PreviewedTransfer,
  transferChanged,
  type WriteKind,
} from '../../../store/transferSlice';
import { fetchDifference } from '../../../store/transferWriteThunks';
import { DifferenceSheet } from './DifferenceSheet';

const FIGURES = [
  { name: 'new', color: 'successText' },
  { name: 'different', color: 'accentText' },
  { name: 'identical', color: 'text' },
] as const;

function describeSummary(summary: DifferenceSummary): string {
  if (summary.kind === 'elements') {
    const { type, count } = summary;
    return translate(`transfer:summary.${type}`, { count });
  }
  return translate(`transfer:summary.${summary.kind}`, { ...summary });
}

interface PreviewProps {
  kind: WriteKind;
  previewed: PreviewedTransfer;
}

export function Preview({ kind, previewed }: PreviewProps) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const showSheet = useSheet();
  const { preview, sourceReport, shouldReplace } = previewed;
  const { counts, failureCount } = preview;
  const count = counts.different;

  const showDifference = (difference: KeyDifference) => {
    const fetchVersions = () =>
      dispatch(fetchDifference(workspace, kind, previewed, difference));
    return showSheet((close) => (
      <DifferenceSheet
        name={difference.key}
        destination={previewed.destination}
        fetchVersions={fetchVersions}
        onClose={() => close()}
      />
    ));
  };

  return (
    <>
      {sourceReport && <SourceNotices report={sourceReport} />}
      {Object.values(counts).some(Boolean) || failureCount > 0 ? (
        <Card>
          <StatRow>
            {FIGURES.map(({ name, color }) => (
              <Stat
                key={name}
                value={formatCount(counts[name])}
                label={t(`preview.${name}`)}
                color={counts[name] === 0 ? 'secondaryText' : color}
              />
            ))}
          </StatRow>
        </Card>
      ) : (
        <Notice message={t(`preview.noKeys.${kind}`)} />
      )}
      {counts.expired > 0 && (
        <Notice
          tone="warning"
          message={t('preview.expired', { count: counts.expired })}
        />
      )}
      {count > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('preview.replace', { count })}
            description={
              shouldReplace
                ? t('preview.replaceDescription')
                : t('preview.keepDescription', { count })
            }
            value={shouldReplace}
            onValueChange={(value) => {
              const transfer = { ...previewed, shouldReplace: value };
              dispatch(transferChanged({ kind, transfer }));
            }}
          />
        </RowGroup>
      )}
      <PagedRowGroup
        title={t('preview.different')}
        items={preview.differences}
        totalCount={count}
        renderRow={(difference, index) => (
          <ListRow
            key={index}
            hasChevron
            title={<KeyName name={difference.key} />}
            figures={
              <Text variant="caption" color="secondaryText">
                {describeSummary(difference.summary)}
              </Text>
            }
            onPress={() => showDifference(difference)}
          />
        )}
      />
      <FailureList
        title={t('leftOut', { count: failureCount })}
        failures={preview.failures}
        totalCount={failureCount}
      />
    </>
  );
}
