import { z } from 'zod';

import { SECOND_MS } from '../../utils/dates';
import { getBackoffMs } from './backoff';
import { topicSchema } from './queueEntry';

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

const frameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('change'), topic: topicSchema, ids: z.array(z.string()).nullable() }),
  z.object({
    type: z.literal('alert'),
    id: z.string(),
    code: z.enum(['mail_failed', 'mail_bounced', 'student_late']),
    count: z.number(),
    studentNames: z.array(z.string()),
  }),
]);

export type ServerFrame = z.infer<typeof frameSchema>;

interface RealtimeOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
}

interface RealtimeSocket {
  /** Sends nothing while the socket is not open. */
  send: (frame: object) => void;
  close: () => void;
}

/** Keeps an authenticated WebSocket open: it reconnects with backoff, also when a heartbeat is unanswered. */
export function openRealtimeSocket({ url, token, onFrame, onDisconnect }: RealtimeOptions): RealtimeSocket {
  let socket: WebSocket;
  let failureCount = 0;
  let hasReceivedFrame = false;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    hasReceivedFrame = false;
    socket = new WebSocket(url);
    socket.onopen = () => send({ type: 'authenticate', token });
    socket.onmessage = (event) => handleMessage(String(event.data));
    socket.onclose = reconnect;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage(text: string): void {
    hasReceivedFrame = true;
    // Pongs, and frame types from a newer server, count only as a heartbeat.
    const frame = frameSchema.safeParse(JSON.parse(text)).data;
    if (frame?.type === 'ready') failureCount = 0;
    if (frame) onFrame(frame);
  }

  function checkHeartbeat(): void {
    if (!hasReceivedFrame) return reconnect();
    hasReceivedFrame = false;
    send({ type: 'ping' });
  }

  function reconnect(): void {
    close();
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));
    onDisconnect();
  }

  function send(frame: object): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function close(): void {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return { send, close };
}
