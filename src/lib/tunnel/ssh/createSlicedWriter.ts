import { asBytes, type ByteString } from '../../bytes/byteString';
import { Queue } from '../../Queue';
import { yieldToEventLoop } from '../../yieldToEventLoop';

/** One SSH packet, which Hermes converts and encrypts in about 6 ms. */
export const SLICE_LENGTH = 32 * 1024;

/**
 * Returns a `write` that passes data on in order. It waits for `onWritten` and
 * yields after each full slice, so short writes leave at once.
 */
export function createSlicedWriter(
  writeSlice: (slice: ByteString, onWritten: () => void) => void,
): (data: ByteString) => void {
  const slices = new Queue<ByteString>();
  let isWaiting = false;

  function writePendingSlices(): void {
    while (!isWaiting) {
      const slice = slices.remove();
      if (slice === undefined) return;
      isWaiting = slice.length === SLICE_LENGTH;
      writeSlice(slice, isWaiting ? () => void resumeWriting() : () => {});
    }
  }

  async function resumeWriting(): Promise<void> {
    await yieldToEventLoop();
    isWaiting = false;
    writePendingSlices();
  }

  return (data) => {
    for (let offset = 0; offset < data.length; offset += SLICE_LENGTH) {
      slices.add(asBytes(data.slice(offset, offset + SLICE_LENGTH)));
    }
    writePendingSlices();
  };
}
