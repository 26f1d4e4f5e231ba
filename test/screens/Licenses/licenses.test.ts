import { dependencies } from '../../../package.json';
import { collectLicenses } from '../../../scripts/collectLicenses';
import licenses from '../../../src/screens/Licenses/licenses.json';

test('licenses.json is the current output of `npm run licenses`', () => {
  expect(licenses).toEqual(collectLicenses(process.cwd()));
});

test('licenses.json lists the fonts and every production dependency', () => {
  expect(licenses.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'Inter',
      'JetBrains Mono',
      ...Object.keys(dependencies),
    ]),
  );
});
