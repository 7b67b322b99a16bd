import type { EventType } from '../../services/api/schema';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../ui';

export const EVENT_APPEARANCE: Record<EventType, { tone: Tone; icon: IconName }> = {
  arrive: { tone: 'success', icon: 'sign-in-alt' },
  leave: { tone: 'primary', icon: 'sign-out-alt' },
};
