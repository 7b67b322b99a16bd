import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useErrorAnnouncement } from './useErrorAnnouncement';

test('a message is announced once, on iOS only', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const { rerender } = await renderHook(useErrorAnnouncement, {
    initialProps: undefined as string | undefined,
  });
  await rerender('Required');
  await rerender('Required');
  expect(announce.mock.calls.map(([message]) => message)).toEqual(Platform.OS === 'ios' ? ['Required'] : []);
});
