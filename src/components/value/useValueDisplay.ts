import { useCallback, useState } from 'react';
import { type TaskState, useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import { decodeLayers, type Decoding } from '../../lib/decoders/decodeLayers';
import { type Format, JSON_FORMAT } from '../../lib/decoders/formats';
import { fitBytesPerLine } from '../../lib/viewer/hexDump';
import {
  getLikelyView,
  isJsonText,
  type PreparedView,
  prepareView,
  type ValueView,
} from '../../lib/viewer/prepareView';
import { typography, useLayout } from '../../theme';
import { MAX_FONT_SCALE } from '../ui/Text';

/** A monospace character is 0.6 of the font size wide. */
const HEX_CHARACTER_WIDTH = 0.6 * typography.dataSmall.fontSize;
/** Applies until the list is measured. */
const INITIAL_LINE_WIDTH = 300;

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
  /** Reports the width, in points, that a line of the value may take. */
  setLineWidth: (width: number) => void;
  prepared: TaskState<PreparedView | undefined>;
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

  const [lineWidth, setLineWidth] = useState(INITIAL_LINE_WIDTH);
  const fontScale = Math.min(useLayout().fontScale, MAX_FONT_SCALE);
  // The text view has no hex dump, so a resize must not prepare it again.
  const columnCount =
    view === 'text' ? 0 : lineWidth / (HEX_CHARACTER_WIDTH * fontScale);
  const shownBytes = view === 'decoded' && decoding ? decoding.content : bytes;
  const hexBytesPerLine = fitBytesPerLine(shownBytes.length, columnCount);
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
    setLineWidth,
    prepared: error ? { error } : prepared,
  };
}
