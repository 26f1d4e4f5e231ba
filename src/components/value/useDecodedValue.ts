import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { type TaskState, useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import { type DecodedValue, decodeValue } from '../../lib/decoders/decodeValue';
import { useLayout } from '../../theme';
import type { ValueDisplay } from './useValueDisplay';

/** The window widths, in points at the default text size, that fit a line of the hex dump. */
const MIN_WIDTH_FOR_8_BYTES = 356;
const MIN_WIDTH_FOR_16_BYTES = 1340;

function useHexBytesPerLine(): number {
  const scaledWidth = useWindowDimensions().width / useLayout().fontScale;
  if (scaledWidth >= MIN_WIDTH_FOR_16_BYTES) return 16;
  return scaledWidth >= MIN_WIDTH_FOR_8_BYTES ? 8 : 4;
}

/** Prepares the selected view of `bytes`, in slices. */
export function useDecodedValue(
  bytes: ByteString,
  { profile, view }: ValueDisplay,
  { isFormatted, isPartial }: { isFormatted: boolean; isPartial: boolean },
): TaskState<DecodedValue | undefined> {
  const hexBytesPerLine = useHexBytesPerLine();
  return useTask(
    useCallback(
      function* decodeSelectedView() {
        if (!profile) return undefined;
        const options = { view, isFormatted, isPartial, hexBytesPerLine };
        return yield* decodeValue(bytes, profile, options);
      },
      [bytes, profile, view, isFormatted, isPartial, hexBytesPerLine],
    ),
  );
}
