import { JSON_TYPE, parseKeyType } from '../../../src/lib/keys/keyType';
import { StatusReply } from '../../../src/lib/resp/reply';

test('the JSON type in lowercase is the JSON type', () => {
  expect(parseKeyType(new StatusReply('rejson-rl'))).toBe(JSON_TYPE);
});

test('the type of another module keeps its spelling', () => {
  expect(parseKeyType(new StatusReply('MBbloom--'))).toBe('MBbloom--');
});
