import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  createSlicedWriter,
  SLICE_LENGTH,
} from '../../../src/lib/tunnel/ssh/createSlicedWriter';

const LARGE_DATA = 'a'.repeat(SLICE_LENGTH * 2 + 1);

function writeAll(...chunks: string[]): string[] {
  const slices: string[] = [];
  const write = createSlicedWriter((slice, onWritten) => {
    slices.push(slice);
    onWritten();
  });
  for (const chunk of chunks) write(asBytes(chunk));
  return slices;
}

test('passes short writes on at once', () => {
  expect(writeAll('a', 'b')).toEqual(['a', 'b']);
});

test('passes one slice of a large write on in the current task', () => {
  expect(writeAll(LARGE_DATA)).toHaveLength(1);
});

test('keeps a later write behind a large one', async () => {
  const slices = writeAll(LARGE_DATA, 'b');

  await waitUntil(() => slices.includes('b'));

  expect(slices.join('')).toBe(`${LARGE_DATA}b`);
});
