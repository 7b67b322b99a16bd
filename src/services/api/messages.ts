import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '../../utils/dates';
import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type {
  AddressCheckCreate,
  DeliveryPage,
  DeliveryStatus,
  GuardianResponse,
  MailStatus,
  MessageCreate,
  MessageDraft,
  MessageKind,
  MessagePage,
  MessagePreview,
  MessageResponse,
  RetryResult,
} from './schema';

/** After this wait on the device a message needs staff approval: "closed today" must not be sent tomorrow. */
const MESSAGE_EXPIRY_MS = 30 * MINUTE_MS;

export interface MessageFilter {
  status: DeliveryStatus | null;
  kind: MessageKind | null;
}

export async function fetchMessages(filter: MessageFilter, cursor: string | null): Promise<MessagePage> {
  return (await apiClient.get<MessagePage>('/messages', { params: { ...filter, cursor } })).data;
}

export async function fetchMessage(messageId: string): Promise<MessageResponse> {
  return (await apiClient.get<MessageResponse>(`/messages/${messageId}`)).data;
}

export async function fetchDeliveries(
  messageId: string,
  status: DeliveryStatus | null,
  cursor: string | null,
): Promise<DeliveryPage> {
  const params = { status, cursor };
  return (await apiClient.get<DeliveryPage>(`/messages/${messageId}/deliveries`, { params })).data;
}

export async function fetchMailStatus(): Promise<MailStatus> {
  return (await apiClient.get<MailStatus>('/messages/status')).data;
}

export async function fetchPreview(draft: MessageDraft): Promise<MessagePreview> {
  return (await apiClient.post<MessagePreview>('/messages/preview', draft)).data;
}

export function buildMailRequest<TResponse>(
  path: string,
  body: { id: string },
  label: string,
): QueueRequest<TResponse> {
  return {
    kind: 'message',
    method: 'POST',
    path,
    body,
    label,
    expiresAfterMs: MESSAGE_EXPIRY_MS,
    topics: ['messages'],
  };
}

export function buildSendMessageRequest(body: MessageCreate): QueueRequest<MessageResponse> {
  return buildMailRequest('/messages', body, body.subject);
}

export function buildTestMailRequest(guardian: GuardianResponse): QueueRequest {
  const body: AddressCheckCreate = { id: randomUUID(), guardianId: guardian.id };
  return buildMailRequest('/messages/test', body, guardian.email);
}

// Retries and cancellations are never queued: they act on the statuses that the operator is looking at.

export async function retryMessage(messageId: string): Promise<RetryResult> {
  return (await apiClient.post<RetryResult>(`/messages/${messageId}/retry`)).data;
}

export async function retryDelivery(deliveryId: string): Promise<RetryResult> {
  return (await apiClient.post<RetryResult>(`/deliveries/${deliveryId}/retry`)).data;
}

export async function retryFailedDeliveries(): Promise<RetryResult> {
  return (await apiClient.post<RetryResult>('/deliveries/retry')).data;
}

export async function cancelMessage(messageId: string): Promise<void> {
  await apiClient.delete(`/messages/${messageId}`);
}
