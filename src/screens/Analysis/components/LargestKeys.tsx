import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, KeyName, RowGroup } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { hasSampledSize } from '../../../lib/analysis/keyInspection';
import type { KeyUsage } from '../../../lib/analysis/KeyStatistics';
import { formatName } from '../../../lib/bytes/nameText';
import { formatSize } from '../../../lib/format';
import { isKnownKeyType } from '../../../lib/values/keyTypes';
import { selectIsConnected } from '../../../store/selectors';
import { getTypeColorName, TOUCH_TARGET } from '../../../theme';
import { useMeasureKey } from '../hooks/useMeasureKey';
import { RankingRow } from './RankingRow';

interface KeyRowProps {
  usage: KeyUsage;
  maxByteCount: number;
  isRunning: boolean;
}

const KeyRow = memo(function KeyRow({
  usage,
  maxByteCount,
  isRunning,
}: KeyRowProps) {
  const { t } = useTranslation(['analysis', 'common']);
  const navigation = useNavigation();
  const measureKey = useMeasureKey();
  const isConnected = useAppSelector(selectIsConnected);
  const { key, type, byteCount, isExact } = usage;
  const name = formatName(key);
  const isSampled = hasSampledSize(type) && !isExact;
  return (
    <View style={styles.row}>
      <View style={styles.key}>
        <RankingRow
          label={name}
          name={<KeyName name={key} />}
          detail={isKnownKeyType(type) ? t(`common:keyTypes.${type}`) : type}
          value={`${isSampled ? '≈ ' : ''}${formatSize(byteCount)}`}
          fraction={byteCount / maxByteCount}
          color={getTypeColorName(type)}
          onPress={() =>
            navigation.navigate('KeyDetail', { keyName: key, keyType: type })
          }
        />
      </View>
      <View style={styles.action}>
        {isSampled && (
          <IconButton
            icon={Ruler}
            label={t('measure.label', { name })}
            size={18}
            color="secondaryText"
            isDisabled={isRunning || !isConnected}
            onPress={() => measureKey(usage)}
          />
        )}
      </View>
    </View>
  );
});

export function LargestKeys({ report }: { report: AnalysisReport }) {
  const { largestKeys, status } = report;
  const maxByteCount = Math.max(...largestKeys.map((key) => key.byteCount));
  return (
    <RowGroup>
      {largestKeys.map((usage) => (
        <KeyRow
          key={usage.key}
          usage={usage}
          maxByteCount={maxByteCount}
          isRunning={status === 'running'}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  key: { flex: 1 },
  action: { width: TOUCH_TARGET, marginLeft: -10 },
});
