import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  RowGroup,
  SheetLayout,
  SwitchRow,
} from '../../../components/ui';
import { useShare } from '../../../components/useShare';
import type { Change } from '../../../lib/changes/Change';
import { formatChangeReport } from '../../../lib/changes/formatChangeReport';

interface ShareChangesSheetProps {
  changes: readonly Change[];
  onClose: () => void;
}

export function ShareChangesSheet({
  changes,
  onClose,
}: ShareChangesSheetProps) {
  const { t } = useTranslation(['changes', 'common']);
  const share = useShare();
  const [includesValues, setIncludesValues] = useState(false);

  const shareReport = () => {
    onClose();
    const text = formatChangeReport(changes, { includesValues });
    return share({ title: t('report.title'), text });
  };

  return (
    <SheetLayout
      title={t('share.title')}
      message={t('share.message', { count: changes.length })}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => onClose()}
          />
          <Button label={t('common:share')} onPress={shareReport} />
        </>
      }
    >
      <RowGroup>
        <SwitchRow
          label={t('share.includeValues')}
          description={t('share.includeValuesHint')}
          value={includesValues}
          onValueChange={setIncludesValues}
        />
      </RowGroup>
    </SheetLayout>
  );
}
