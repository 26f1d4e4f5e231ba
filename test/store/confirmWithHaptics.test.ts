import { asBytes } from '../../src/lib/bytes/byteString';
import { runWrite } from '../../src/lib/write/runWrite';
import { openTestStore } from '../support/openTestStore';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test.each([
  ['an applied write', '1', 'success'],
  ['a refused write', 'text', 'failure'],
])('%s gives one haptic', async (_name, increment, expectedHaptic) => {
  const { session, haptics } = await openTestStore(server);
  const key = asBytes('counter');

  await runWrite(
    session,
    async () => true,
    (writer) =>
      writer.send([key], () =>
        session.main.forKey(key).runBatch([['INCRBY', key, increment]]),
      ),
  );

  expect(haptics).toEqual([expectedHaptic]);
});
