import { isProductionGroup } from '../../../src/lib/connection/Connection';

test.each([
  'prod',
  ' Production',
  'Prod EU',
  'production-us',
  'prod_2',
  '[PROD]',
])('%j is a production group', (group) =>
  expect(isProductionGroup(group)).toBe(true),
);

test.each(['', 'products', 'preprod', 'non-prod', 'staging for production'])(
  '%j is not a production group',
  (group) => expect(isProductionGroup(group)).toBe(false),
);
