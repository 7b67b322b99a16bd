import { Keyboard } from 'react-native';

import { showToast } from './overlayStore';

test.each([
  ['danger', 1],
  ['success', 0],
] as const)('a %s toast dismisses the keyboard %i times', (tone, expectedCount) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  showToast({ message: 'Message', tone });
  expect(dismiss).toHaveBeenCalledTimes(expectedCount);
});
