import { runTaskInSlices } from '../../../src/lib/task';
import {
  extendOutline,
  hasSameState,
} from '../../../src/lib/transfer/KeyOutline';

const HOUR_MS = 3_600_000;

function createHashOutline(expiresAtByField, { hasMore = false } = {}) {
  const fieldExpiries = Object.entries(expiresAtByField);
  const rows = fieldExpiries.map(([field]) => [field, 'value']);
  const part = { key: 'cart', type: 'hash', rows, fieldExpiries, hasMore };
  return runTaskInSlices(extendOutline(undefined, part));
}

describe('the state of a hash', () => {
  test('is the same if its fields expire within a minute of before', async () => {
    const before = await createHashOutline({ a: HOUR_MS, b: 5 * HOUR_MS });
    const after = await createHashOutline({ b: 5 * HOUR_MS, a: HOUR_MS + 900 });

    expect(hasSameState(after, before)).toBe(true);
  });

  test('differs if any field expires at another time', async () => {
    const before = await createHashOutline({ a: HOUR_MS, b: 5 * HOUR_MS });
    const after = await createHashOutline({ a: 2 * HOUR_MS, b: 5 * HOUR_MS });

    expect(hasSameState(after, before)).toBe(false);
  });

  test('differs, when it is read in parts, if its latest expiry differs', async () => {
    const before = await createHashOutline({ a: HOUR_MS }, { hasMore: true });
    const after = await createHashOutline(
      { a: 2 * HOUR_MS },
      { hasMore: true },
    );

    expect(hasSameState(after, before)).toBe(false);
  });
});
