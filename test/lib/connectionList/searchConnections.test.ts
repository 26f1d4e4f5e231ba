import { groupConnections } from '../../../src/lib/connection/groupConnections';
import {
  searchConnections,
  suggestGroups,
} from '../../../src/lib/connectionList/searchConnections';
import { createConnection } from './support';

const groups = groupConnections([
  createConnection({
    name: 'Sessions',
    group: 'production',
    host: 'eu.example',
  }),
  createConnection({ name: 'Sessions', group: 'staging', host: 'stg.example' }),
]);

test.each([' SESS  prod ', 'eu.example:6379'])(
  'the query %j matches by name, group and address',
  (query) => {
    expect(searchConnections(groups, query).map(({ name }) => name)).toEqual([
      'production',
    ]);
  },
);

test('suggests each group that starts with the text once', () => {
  const names = ['Production', '', 'preview', 'production', 'local'];

  expect(suggestGroups(names, ' P')).toEqual(['Production', 'preview']);
});

test('suggests nothing once the text is a group', () => {
  expect(suggestGroups(['eu', 'eu-west'], 'EU')).toEqual([]);
});
