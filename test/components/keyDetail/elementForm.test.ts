import {
  parseFormValues,
  toFormValues,
} from '../../../src/components/keyDetail/collection/elementForm';
import { EMPTY_DRAFT } from '../../../src/lib/values/elementEdits';

const values = toFormValues(EMPTY_DRAFT, 300);

test('an untouched TTL of a stored field is not written back', () => {
  expect(parseFormValues(['ttl'], values, '300')?.ttlSeconds).toBeUndefined();
});

test('a draft that is added as new gets the TTL that the form shows', () => {
  expect(parseFormValues(['ttl'], values, '')?.ttlSeconds).toBe(300);
});
