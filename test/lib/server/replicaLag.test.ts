import { assessReplica } from '../../../src/lib/findings/assessReplica';
import { createNodeSample } from '../../../src/lib/server/NodeSample';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import { measureLag } from '../../../src/lib/server/replicaLag';
import '../../../src/translations';

function createSample(seconds, primaryOffset, replicaLine) {
  const text = `# Replication\nrole:master\nmaster_repl_offset:${primaryOffset}\nslave0:ip=a,port=1,${replicaLine}`;
  return createNodeSample(parseInfo(text), seconds * 1000);
}

/** `readings` has the time in seconds and the primary's offset of each. */
function measureLagAt(readings, replicaOffset) {
  const history = readings.map(([seconds, offset]) =>
    createSample(seconds, offset, `state=online,offset=${replicaOffset},lag=0`),
  );
  return measureLag(history, history.at(-1).replication.replicas[0]);
}

test('the lag is the age of the first reading that the replica has not reached', () => {
  const readings = [0, 2, 4, 6, 8].map((seconds) => [seconds, 100 + seconds]);

  expect(measureLagAt(readings, 101)).toEqual({ byteCount: 7, seconds: 6 });
});

test('writes since the previous reading are no lag', () => {
  expect(
    measureLagAt(
      [
        [0, 100],
        [2, 9_000_000],
      ],
      100,
    ),
  ).toMatchObject({ seconds: 0 });
});

test('one reading gives the bytes but no duration', () => {
  expect(measureLagAt([[0, 500]], 100)).toEqual({ byteCount: 400 });
});

test('a lag from before the readings is estimated from the write rate', () => {
  expect(
    measureLagAt(
      [
        [0, 25_000],
        [2, 27_000],
      ],
      1000,
    ),
  ).toEqual({ byteCount: 26_000, seconds: 26, precision: 'estimate' });
});

test('without writes to go by, the lag is a minimum', () => {
  expect(
    measureLagAt(
      [
        [0, 25_000],
        [2, 25_014],
      ],
      1000,
    ),
  ).toMatchObject({ seconds: 2, precision: 'minimum' });
});

test('the lag field of Dragonfly, which is not a time, is no finding', () => {
  const sample = createSample(0, 100, 'state=stable_sync,lag=900');

  expect(assessReplica([sample], sample.replication.replicas[0])).toEqual({
    state: 'connected',
  });
});
