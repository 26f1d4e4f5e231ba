import { isSilenced } from '../../../src/lib/pubsub/keyspaceNotifications';

test.each([
  ['pattern', '__keyspace@0__:*', '', true],
  ['pattern', '__keyspace@0__:*', 'AE', true],
  ['pattern', '__keyspace@0__:*', 'K', true],
  ['pattern', '__keyspace@0__:*', 'AK', false],
  ['channel', '__keyevent@0__:expired', 'AK', true],
  ['channel', '__keyevent@0__:expired', 'xE', false],
  ['pattern', '__key*__:*', '', true],
  ['pattern', '__key*__:*', 'AE', false],
  ['pattern', '*', '', false],
  ['channel', '__key', '', false],
])(
  'the %s %s is silenced by the setting %j: %s',
  (kind, name, setting, expected) => {
    expect(isSilenced({ kind, name }, setting)).toBe(expected);
  },
);
