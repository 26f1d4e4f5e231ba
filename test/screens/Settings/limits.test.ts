import { parseLimit } from '../../../src/screens/Settings/limits';

test.each(['2000', ' 2000 ', '2,000', '2 000'])('%j is 2000', (text) => {
  expect(parseLimit('feedCap', text)).toBe(2000);
});

test.each(['', '9', '10001', '-50', '20.5', '20,5', '1e3', 'many'])(
  '%j is rejected',
  (text) => {
    expect(parseLimit('feedCap', text)).toBeUndefined();
  },
);
