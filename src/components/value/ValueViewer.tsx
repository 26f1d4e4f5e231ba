import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/decoders/exportValue';
import { isPartialValue } from '../../lib/values/DocumentValue';
import { PartialNotice } from './PartialNotice';
import { useDecodedValue } from './useDecodedValue';
import { useValueDisplay } from './useValueDisplay';
import { ValueList } from './ValueList';
import { ValueToolbar } from './ValueToolbar';

interface ValueViewerProps {
  bytes: ByteString;
  /** Greater than the length of `bytes` if they are only the start of the value. */
  totalByteCount?: number;
  /** Names the shared text. */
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
  const display = useValueDisplay(bytes);
  const decoding = useDecodedValue(bytes, display, { isFormatted, isPartial });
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
      view={display.view}
      decoding={decoding}
      header={
        <>
          <ValueToolbar
            display={display}
            title={title}
            formatControl={display.profile?.isJson ? formatControl : undefined}
            getExportText={() =>
              isPartial
                ? undefined
                : decoding.result && toExportText(decoding.result)
            }
          />
          {isPartial && <PartialNotice value={value} />}
        </>
      }
    />
  );
}
