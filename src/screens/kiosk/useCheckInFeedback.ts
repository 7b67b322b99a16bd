import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import arriveSound from '../../../assets/sounds/arrive.wav';
import leaveSound from '../../../assets/sounds/leave.wav';
import type { EventType } from '../../services/api/schema';

/** Returns the function that plays the sound and haptic of a recorded arrival or departure. */
export function useCheckInFeedback(): (type: EventType) => void {
  const players = { arrive: useAudioPlayer(arriveSound), leave: useAudioPlayer(leaveSound) };
  useEffect(() => {
    // By default, iOS stops another app's music for each sound, and Android ignores silent mode.
    void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  }, []);

  return (type) => {
    const player = players[type];
    const haptic =
      type === 'arrive'
        ? notificationAsync(NotificationFeedbackType.Success)
        : impactAsync(ImpactFeedbackStyle.Medium);
    // A finished player stays at the end of its file. A missing speaker or vibrator must not fail the check-in.
    void Promise.allSettled([haptic, player.seekTo(0).then(() => player.play())]);
  };
}
