import i18next from 'i18next';
import type { ListingExtent } from '../../../src/lib/browser/KeyListing';
import { createKeyQuery } from '../../../src/lib/browser/KeyQuery';
import type { ScanCoverage } from '../../../src/lib/scan/NodeCursor';
import { describeCoverage } from '../../../src/screens/Keys/describeCoverage';
import '../../../src/translations';

const cases: [string, string, ListingExtent, Partial<ScanCoverage>][] = [
  ['2 of 20,000 keys', '*', 'fullPage', { totalKeyCount: 20_000 }],
  ['2 keys so far', '*', 'fullPage', {}],
  ['2 keys', '*', 'complete', { totalKeyCount: 2 }],
  [
    '2 keys · partial',
    '*',
    'complete',
    { totalKeyCount: 2, unreachableNodes: ['node:6379'] },
  ],
  ['2 matches in 1,000 keys', 'a*', 'complete', { totalKeyCount: 1000 }],
  [
    '2 matches in under 1% of 1,000 keys',
    'a*',
    'sparsePage',
    { totalKeyCount: 1000, scannedKeyCount: 9 },
  ],
  [
    '2 matches in 99% of 1,000 keys',
    'a*',
    'sparsePage',
    { totalKeyCount: 1000, scannedKeyCount: 1000 },
  ],
];

test.each(cases)(
  'reads "%s" for %s at extent %s',
  (expectedText, pattern, extent, coverage) => {
    const state = {
      query: createKeyQuery(pattern),
      names: new Array(2),
      extent,
      coverage: { scannedKeyCount: 0, unreachableNodes: [], ...coverage },
    };

    expect(describeCoverage(state, i18next.getFixedT('en', 'browser'))).toBe(
      expectedText,
    );
  },
);
