import type { DeliveryStatus, MessageKind } from '../../services/api/schema';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../ui';
import { EVENT_APPEARANCE } from './eventAppearance';

export const STATUS_TONES: Record<DeliveryStatus, Tone> = {
  queued: 'primary',
  failed: 'warning',
  bounced: 'danger',
  sent: 'success',
  cancelled: 'neutral',
};

export const KIND_AVATARS: Record<MessageKind, { icon: IconName; tone: Tone }> = {
  arrival: EVENT_APPEARANCE.arrive,
  departure: EVENT_APPEARANCE.leave,
  broadcast: { icon: 'bullhorn', tone: 'primary' },
  praise: { icon: 'heart', tone: 'warning' },
  test: { icon: 'paper-plane', tone: 'neutral' },
  correction: { icon: 'undo', tone: 'neutral' },
  alert: { icon: 'bell', tone: 'warning' },
};

export const DELIVERY_STATUSES = Object.keys(STATUS_TONES) as DeliveryStatus[];

export const MESSAGE_KINDS = Object.keys(KIND_AVATARS) as MessageKind[];
