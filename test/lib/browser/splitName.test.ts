import { splitName } from '../../../src/lib/browser/splitName';

const markDistinctPart = (...args: Parameters<typeof splitName>) => {
  const { prefix, distinct, suffix } = splitName(...args);
  return `${prefix}<${distinct}>${suffix}`;
};

test('an ID in the middle is the distinct part', () => {
  expect(
    markDistinctPart('user:871:recs:v2', ['cart:1', 'user:87:recs:v2'], 80),
  ).toBe('user:<871>:recs:v2');
});

test('a name unlike its neighbors is distinct as a whole', () => {
  expect(markDistinctPart('config:app', ['user:1'], 80)).toBe('<config:app>');
});

test('an ID that a name of another kind shares stays distinct', () => {
  expect(markDistinctPart('cart:12', ['user:12'], 80)).toBe('<cart:12>');
});

test('a name that begins its neighbor has a distinct last word', () => {
  expect(markDistinctPart('user:1', ['user:1:cart'], 80)).toBe('user:<1>');
});

test('without neighbors, the last segment is distinct', () => {
  expect(markDistinctPart('a:b:c', [], 80)).toBe('a:b:<c>');
});

test('a long name loses its shared parts first', () => {
  const createName = (id: number) =>
    `production:storefront:${id}:recommendations:v2`;

  expect(markDistinctPart(createName(871), [createName(5)], 24)).toBe(
    'produc…efront:<871>:re…:v2',
  );
});
