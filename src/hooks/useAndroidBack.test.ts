import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

test('the back button is consumed on Android only', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderHook(() => useAndroidBack());
  const results = addEventListener.mock.calls.map(([, handler]) => (handler as () => boolean)());
  expect(results).toEqual(Platform.OS === 'android' ? [true] : []);
});
