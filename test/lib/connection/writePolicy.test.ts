import { evaluateWritePolicy } from '../../../src/lib/connection/writePolicy';

function evaluatePolicy({
  group = 'staging',
  isReadOnly = false,
  ...overrides
}) {
  return evaluateWritePolicy({
    connection: { group, isReadOnly },
    readOnlyConfirm: true,
    isOnline: true,
    isConnected: true,
    ...overrides,
  });
}

test.each([
  [{}, { kind: 'allow' }],
  [{ group: 'production' }, { kind: 'confirm' }],
  [{ group: ' Production ' }, { kind: 'confirm' }],
  [{ group: 'production', readOnlyConfirm: false }, { kind: 'allow' }],
  [{ isReadOnly: true }, { kind: 'refuse', reason: 'readOnly' }],
  [{ isOnline: false }, { kind: 'allow' }],
  [
    { isOnline: false, isConnected: false },
    { kind: 'refuse', reason: 'offline' },
  ],
  [{ isConnected: false }, { kind: 'refuse', reason: 'notConnected' }],
])('a write with %j gives %j', (context, expected) => {
  expect(evaluatePolicy(context)).toEqual(expected);
});
