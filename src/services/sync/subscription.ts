import { i18n } from '../../i18n';
import type { AlertDestination } from '../../store/alertStore';
import { decodeAccount } from '../../store/authStore';
import { useLockStore } from '../../store/lockStore';
import { refreshSchool } from '../../store/schoolStore';
import { apiClient } from '../api/client';
import { flushQueue } from './queueSender';
import { openRealtimeSocket, type ServerFrame } from './realtimeSocket';
import { refreshAllTopics, refreshTopic } from './topics';

type AlertFrame = Extract<ServerFrame, { type: 'alert' }>;

const DESTINATIONS: Record<AlertFrame['code'], AlertDestination> = {
  mail_failed: 'outbox',
  mail_bounced: 'outbox',
  student_late: 'today',
};

function formatAlert({ code, count, studentNames }: AlertFrame): string {
  const text = i18n.t(`alerts.${code}`, { ns: 'sync', count });
  return studentNames.length > 0 ? `${text} (${studentNames.join(', ')})` : text;
}

/**
 * Applies the server's change notifications and passes its alerts to `notify`. Alerts name students, so they
 * are held, unacknowledged, while the kiosk is locked. Returns the function that unsubscribes.
 */
export function subscribeToServer(
  token: string,
  notify: (userId: string, text: string, destination: AlertDestination) => void,
): () => void {
  const heldAlerts = new Map<string, AlertFrame>();

  const socket = openRealtimeSocket({
    url: `${apiClient.defaults.baseURL?.replace(/^http/, 'ws')}/realtime`,
    token,
    onFrame: handleFrame,
    // An HTTP request tells a revoked token and an unreachable server from a dropped socket.
    onDisconnect: () => void refreshSchool(),
  });

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'change') {
      refreshTopic(frame.topic, frame.ids);
    } else if (frame.type === 'alert') {
      heldAlerts.set(frame.id, frame);
      deliverAlerts();
    } else {
      // Changes made while the socket was closed are not replayed, and unacknowledged alerts are sent again.
      heldAlerts.clear();
      void flushQueue();
      void refreshAllTopics();
    }
  }

  function deliverAlerts(): void {
    if (useLockStore.getState().mode !== 'unlocked') return;
    for (const alert of heldAlerts.values()) {
      notify(decodeAccount(token).id, formatAlert(alert), DESTINATIONS[alert.code]);
      socket.send({ type: 'acknowledge', id: alert.id, count: alert.count });
    }
    heldAlerts.clear();
  }

  const unsubscribeFromLock = useLockStore.subscribe(deliverAlerts);
  return () => {
    unsubscribeFromLock();
    socket.close();
  };
}
