import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type TaskState, useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import { decodeLayers, type Decoding } from '../../lib/decoders/decodeLayers';
import { type Format, JSON_FORMAT } from '../../lib/decoders/formats';
import {
  getLikelyView,
  isJsonText,
  type PreparedView,
  prepareView,
  type ValueView,
} from '../../lib/viewer/prepareView';
import { useLayout } from '../../theme';

/** The window widths, in points at the default text size, that fit a line of the hex dump. */
const MIN_WIDTH_FOR_8_BYTES = 356;
const MIN_WIDTH_FOR_16_BYTES = 1340;

interface DisplayOptions {
  isFormatted: boolean;
  isPartial: boolean;
  isJsonKey?: boolean;
}

export interface ValueDisplay {
  /** Undefined while a large value is being decoded. */
  decoding?: Decoding;
  /** The stored bytes are JSON. */
  isJson: boolean;
  isJsonKey: boolean;
  views: ValueView[];
  view: ValueView;
  selectView: (view: ValueView) => void;
  /** The choice under "Decode as". */
  format?: Format;
  selectFormat: (format: Format | undefined) => void;
  prepared: TaskState<PreparedView | undefined>;
}

function useHexBytesPerLine(): number {
  const scaledWidth = useWindowDimensions().width / useLayout().fontScale;
  if (scaledWidth >= MIN_WIDTH_FOR_16_BYTES) return 16;
  return scaledWidth >= MIN_WIDTH_FOR_8_BYTES ? 8 : 4;
}

/** Decodes `bytes` and prepares a view, in slices. The likely view is shown until the user selects another. */
export function useValueDisplay(
  bytes: ByteString,
  { isFormatted, isPartial, isJsonKey = false }: DisplayOptions,
): ValueDisplay {
  const [selectedView, selectView] = useState<ValueView>();
  const [selectedFormat, setFormat] = useState<Format>();
  const format = isJsonKey ? JSON_FORMAT : selectedFormat;
  const { result: decoding, error } = useTask(
    useCallback(
      () => decodeLayers(bytes, { format, isPartial }),
      [bytes, format, isPartial],
    ),
  );

  const views: ValueView[] = isJsonKey ? ['text'] : ['text', 'hex'];
  if (decoding?.formats.length) views.unshift('decoded');
  const likelyView = decoding ? getLikelyView(decoding) : 'text';
  const view =
    [selectedView, likelyView].find((item) => item && views.includes(item)) ??
    'text';

  const hexBytesPerLine = useHexBytesPerLine();
  const prepared = useTask(
    useCallback(
      function* prepareSelectedView() {
        const options = { view, isFormatted, isPartial, hexBytesPerLine };
        return decoding && (yield* prepareView(bytes, decoding, options));
      },
      [bytes, decoding, view, isFormatted, isPartial, hexBytesPerLine],
    ),
  );

  return {
    decoding,
    isJson: isJsonKey || (decoding !== undefined && isJsonText(decoding)),
    isJsonKey,
    views,
    view,
    selectView,
    format,
    selectFormat(nextFormat) {
      setFormat(nextFormat);
      selectView(undefined);
    },
    prepared: error ? { error } : prepared,
  };
}
