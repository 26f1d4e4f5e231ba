import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from '../../../src/components/ui/announcement';
import { markCode } from '../../../src/components/ui/RichText';

test('announces each new message once, without its markup', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = await renderHook(useAnnouncement, {
    initialProps: 'Deleting',
  });

  await rerender('Deleting');
  await rerender(`Deleted ${markCode('cart:1')}`);

  expect(announce.mock.calls).toEqual([['Deleting'], ['Deleted cart:1']]);
});
