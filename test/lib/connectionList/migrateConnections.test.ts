import { DocumentStore } from '../../../src/lib/storage/DocumentStore';
import { CONNECTIONS_FORMAT } from '../../../src/store/connectionsSlice';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import { createConnection, FULL_SETTINGS } from './support';

test('version 1 keeps every field, and gains distinct colors and the default separators', () => {
  const items = [createConnection(), createConnection(FULL_SETTINGS)].map(
    (item) => ({ ...item, color: undefined, separators: undefined }),
  );
  const connections = JSON.stringify({ version: 1, data: { items } });
  const documents = new DocumentStore(new MemoryStorage({ connections }));

  expect(documents.load(CONNECTIONS_FORMAT)?.items).toEqual([
    { ...items[0], color: 'violet', separators: [':', '::'] },
    { ...items[1], color: 'blue', separators: [':', '::'] },
  ]);
});
