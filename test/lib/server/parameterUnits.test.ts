import {
  describeParameterValue,
  normalizeParameterValue,
  parseSizeValue,
} from '../../../src/lib/server/parameterUnits';
import '../../../src/translations';

test.each([
  ['maxmemory', '268435456', '256 MB'],
  ['maxmemory', '0', 'No limit'],
  ['maxmemory-clients', '10%', undefined],
  ['maxclients', '10000', undefined],
  ['timeout', '300', '5m'],
  ['timeout', '0', 'Off'],
  ['slowlog-log-slower-than', '10000', '10 ms'],
  ['slowlog-log-slower-than', '-1', 'Off'],
  ['cluster-node-timeout', '15000', '15 s'],
  ['save', '3600 1 300 100', '1 change in 1h · 100 changes in 5m'],
  ['save', '', 'Off'],
  [
    'client-output-buffer-limit',
    'normal 0 0 0 pubsub 33554432 8388608 60',
    'normal: No limit · pubsub: 32 MB, 8 MB for 1m',
  ],
])('%s "%s" reads as %s', (name, value, expectedText) => {
  expect(describeParameterValue(name, value)).toBe(expectedText);
});

test.each([
  ['maxmemory', ' 1.5 GB ', '1610612736'],
  ['maxmemory', '512mb', '536870912'],
  ['maxmemory', '1g', '1g'],
  ['dbfilename', '1kb', '1kb'],
])('%s typed as "%s" is sent as %s', (name, text, expectedValue) => {
  expect(normalizeParameterValue(name, text)).toBe(expectedValue);
});

test.each([
  ['500', 500],
  ['500M', 500_000_000],
  ['2g', 2_000_000_000],
  ['many', undefined],
])('the size "%s" is %s bytes', (value, expectedByteCount) => {
  expect(parseSizeValue(value)).toBe(expectedByteCount);
});
