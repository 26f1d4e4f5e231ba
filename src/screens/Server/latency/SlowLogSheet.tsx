import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { Button, Card, SheetLayout, Text } from '../../../components/ui';
import { useCopy } from '../../../components/useCopy';
import { formatDateTime, formatLatency } from '../../../lib/format';
import type { SlowLogEntry } from '../../../lib/server/slowLog';
import { FieldTable } from '../components/FieldTable';

interface SlowLogSheetProps {
  entry: SlowLogEntry;
  onClose: () => void;
}

export function SlowLogSheet({ entry, onClose }: SlowLogSheetProps) {
  const { t } = useTranslation(['latency', 'common']);
  const copy = useCopy();
  const fields: [string, string][] = [
    [t('slowLog.time'), formatDateTime(entry.atMs)],
    [t('slowLog.clientAddress'), entry.clientAddress],
    [t('slowLog.clientName'), entry.clientName],
  ];
  return (
    <SheetLayout
      icon={Gauge}
      title={t('slowLog.entryTitle', {
        duration: formatLatency(entry.durationMs),
      })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={onClose}
          />
          <Button
            label={t('slowLog.copy')}
            onPress={() => copy(entry.commandLine)}
          />
        </>
      }
    >
      <Card>
        <Text selectable variant="data">
          {entry.commandLine}
        </Text>
      </Card>
      <FieldTable fields={fields.filter(([, value]) => value !== '')} />
    </SheetLayout>
  );
}
