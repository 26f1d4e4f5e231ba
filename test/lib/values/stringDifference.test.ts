import { asBytes, encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { excerptDifference } from '../../../src/lib/values/stringDifference';

it('marks whole characters where the versions differ', () => {
  expect(excerptDifference(encodeUtf8('Zürich'), encodeUtf8('Zörich'))).toEqual(
    [
      { before: 'Z', changed: 'ü', after: 'rich' },
      { before: 'Z', changed: 'ö', after: 'rich' },
    ],
  );
});

it('finds a difference far into a long value', () => {
  const padding = 'x'.repeat(100_000);

  const [excerpt] = excerptDifference(
    asBytes(`${padding}1${padding}`),
    asBytes(`${padding}2${padding}`),
  );

  expect(excerpt).toEqual({
    before: expect.stringMatching(/^…x{80}$/),
    changed: '1',
    after: expect.stringMatching(/^x{80}…$/),
  });
});

it('escapes both versions if one is binary', () => {
  const excerpts = excerptDifference(asBytes('\\x00'), asBytes('\x00'));

  expect(excerpts.map(({ changed }) => changed)).toEqual(['\\\\x00', '\\x00']);
});
