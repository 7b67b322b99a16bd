import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { useCheckInFeedback } from './useCheckInFeedback';

test("the sound follows silent mode and does not interrupt another app's audio", async () => {
  await renderHook(useCheckInFeedback);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});
