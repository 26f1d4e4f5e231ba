import { gzipSync } from 'node:zlib';
import {
  asBytes,
  encodeUtf8,
  fromUint8Array,
} from '../../../src/lib/bytes/byteString';
import { runTask } from '../../../src/lib/task';
import {
  getLikelyView,
  prepareView,
} from '../../../src/lib/viewer/prepareView';
import { findUnixTimeMs } from '../../../src/lib/viewer/unixTime';
import { decode } from '../decoders/samples';

const CYRILLIC_LINES = 'Привет\r\nмир';

it.each([
  ['text', 'Cyrillic text with CRLF', encodeUtf8(CYRILLIC_LINES)],
  ['text', 'text with a stray byte', 'a line of text\xff'],
  ['text', 'corrupt PHP that is readable', 'a:1:{i:0;s:1:"ab";}'],
  ['decoded', 'JSON', '{"a":1}'],
  ['hex', 'one control byte', '\x01'],
  ['hex', 'corrupt Java', '\xac\xed\x00\x05sr a long class name'],
])('the likely view is %s for %s', (expectedView, _name, bytes) => {
  expect(getLikelyView(decode(bytes))).toBe(expectedView);
});

function prepareLikelyView(bytes: string, isPartial = false) {
  const decoding = decode(bytes, { isPartial });
  const view = getLikelyView(decoding);
  const options = { view, isFormatted: false, isPartial, hexBytesPerLine: 8 };
  return runTask(prepareView(asBytes(bytes), decoding, options));
}

it('shows compressed Cyrillic text with CRLF as text', () => {
  const bytes = fromUint8Array(gzipSync(CYRILLIC_LINES));

  expect(prepareLikelyView(bytes).blocks[0].kind).toBe('text');
});

it('indents the start of JSON that is loaded in part', () => {
  expect(prepareLikelyView('{"a":1,"b":"cu', true).bytes).toBe(
    '{\n  "a": 1,\n  "b": "cu',
  );
});

describe('findUnixTimeMs', () => {
  const NOW_MS = Date.UTC(2027, 0);

  it.each([
    '1799590892',
    '1799590892.25',
    '1799590892123',
    '1799590892123456789',
  ])('reads %s as a time', (text) => {
    expect(findUnixTimeMs(text, NOW_MS)).toBe(1_799_590_892_000);
  });

  it.each(['48213', '1234567890', '2147483647', '17995908921', '4155550123'])(
    'takes %s for another number',
    (text) => {
      expect(findUnixTimeMs(text, NOW_MS)).toBeUndefined();
    },
  );
});
