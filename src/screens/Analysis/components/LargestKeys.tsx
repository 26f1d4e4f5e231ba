import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { KeyName, RowGroup, TypeBadge } from '../../../components/ui';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import type { KeyUsage } from '../../../lib/analysis/KeyStatistics';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatSize } from '../../../lib/format';
import { getTypeColorName, useLayout } from '../../../theme';
import { RankingRow } from './RankingRow';

interface KeyRowProps {
  usage: KeyUsage;
  maxByteCount: number;
}

const KeyRow = memo(function KeyRow({ usage, maxByteCount }: KeyRowProps) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { key, type, byteCount } = usage;
  return (
    <RankingRow
      label={`${toPreviewText(key)}, ${type}`}
      leading={<TypeBadge type={type} />}
      name={<KeyName name={key} numberOfLines={isCompact ? 2 : 1} />}
      value={formatSize(byteCount)}
      fraction={byteCount / maxByteCount}
      color={getTypeColorName(type)}
      onPress={() =>
        navigation.navigate('KeyDetail', { keyName: key, keyType: type })
      }
    />
  );
});

export function LargestKeys({ report }: { report: AnalysisReport }) {
  const maxByteCount = report.largestKeys[0]?.byteCount ?? 0;
  return (
    <RowGroup>
      {report.largestKeys.map((usage) => (
        <KeyRow key={usage.key} usage={usage} maxByteCount={maxByteCount} />
      ))}
    </RowGroup>
  );
}
