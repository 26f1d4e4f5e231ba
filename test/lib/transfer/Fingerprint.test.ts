import { runTask } from '../../../src/lib/task';
import { Fingerprint } from '../../../src/lib/transfer/Fingerprint';

function getFingerprint(type, ...partRows) {
  const fingerprint = new Fingerprint();
  for (const rows of partRows) runTask(fingerprint.add({ type, rows }));
  return fingerprint.value;
}

test.each([
  ['one value', 'string', [['x'.repeat(512 * 1024)]]],
  ['many values', 'set', Array(1024).fill(['x'.repeat(512)])],
])('a part of 512 KB in %s pauses every 8 KB', (_name, type, rows) => {
  const steps = [...new Fingerprint().add({ type, rows })];
  expect(steps).toHaveLength(64);
});

test('a string has one fingerprint however it is split into parts', () => {
  const text = 'abc'.repeat(10_000);
  expect(
    getFingerprint('string', [[text.slice(0, 7)]], [[text.slice(7)]]),
  ).toBe(getFingerprint('string', [[text]]));
});

test('the boundary between a field and its value counts', () => {
  expect(getFingerprint('hash', [['ab', 'c']])).not.toBe(
    getFingerprint('hash', [['a', 'bc']]),
  );
});
