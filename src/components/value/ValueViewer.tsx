import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { isPartialValue } from '../../lib/values/DocumentValue';
import { PartialNotice } from './PartialNotice';
import { useValueDisplay } from './useValueDisplay';
import { ValueList } from './ValueList';
import { ValueToolbar } from './ValueToolbar';

interface ValueViewerProps {
  bytes: ByteString;
  /** Greater than the length of `bytes` if they are only the start of the value. */
  totalByteCount?: number;
  /** Names what is shared. */
  title: string;
}

/** Read-only. It is a virtualized list that fills its parent, so it cannot be in a sheet. */
export function ValueViewer({
  bytes,
  totalByteCount = bytes.length,
  title,
}: ValueViewerProps) {
  const { t } = useTranslation('value');
  const [isFormatted, setIsFormatted] = useState(true);
  const value = { bytes, totalByteCount };
  const isPartial = isPartialValue(value);
  const display = useValueDisplay(bytes, { isFormatted, isPartial });
  const formatControl = {
    label: t('format'),
    isSelected: isFormatted && display.view === 'text',
    onPress() {
      setIsFormatted(!isFormatted || display.view !== 'text');
      display.selectView('text');
    },
  };

  return (
    <ValueList
      display={display}
      header={
        <>
          <ValueToolbar
            display={display}
            title={title}
            formatControl={display.isJson ? formatControl : undefined}
            getExportSource={() =>
              isPartial ? { byteCount: totalByteCount } : undefined
            }
          />
          {isPartial && <PartialNotice value={value} />}
        </>
      }
    />
  );
}
