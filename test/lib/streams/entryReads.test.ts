import { asBytes } from '../../../src/lib/bytes/byteString';
import { fetchNewEntries } from '../../../src/lib/streams/entryReads';
import { setUpServer } from '../../support/setUpServer';
import { openStream } from './openStream';

const server = setUpServer();

const listIds = ({ entries }) => entries.map(({ id }) => id);

describe('following', () => {
  test('reads only the entries after the last one, newest first', async () => {
    const { source } = await openStream(server, 5, 0);

    const reading = await fetchNewEntries(source, asBytes('3-0'));

    expect(listIds(reading)).toEqual(['5-0', '4-0']);
    expect(reading.isContinuous).toBe(true);
  });

  test('skips to the newest entries when it is more than a page behind', async () => {
    const { source } = await openStream(server, 200, 0);

    const reading = await fetchNewEntries(source, asBytes('3-0'));

    expect(listIds(reading)[0]).toBe('200-0');
    expect(reading.isContinuous).toBe(false);
  });
});
