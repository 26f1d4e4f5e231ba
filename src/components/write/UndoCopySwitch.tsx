import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../lib/format';
import { RowGroup, SwitchRow } from '../ui';

interface UndoCopySwitchProps {
  byteCount: number;
  onChange: (shouldCopy: boolean) => void;
}

/** Lets the user ask for a copy that is too large to take unasked. */
export function UndoCopySwitch({ byteCount, onChange }: UndoCopySwitchProps) {
  const { t } = useTranslation('keyDetail');
  const [shouldCopy, setShouldCopy] = useState(false);
  return (
    <RowGroup>
      <SwitchRow
        label={t('delete.copy.label')}
        description={t('delete.copy.hint', { size: formatSize(byteCount) })}
        value={shouldCopy}
        onValueChange={(value) => {
          setShouldCopy(value);
          onChange(value);
        }}
      />
    </RowGroup>
  );
}
