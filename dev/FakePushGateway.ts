import type { PushGateway } from '../src/services/device/pushGateway';

/** Records calls in memory and opens no connection. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly notifications: { userId: string; text: string }[] = [];

  register(token: string): () => void {
    this.registeredTokens.push(token);
    return () => undefined;
  }

  notify(userId: string, text: string): void {
    this.notifications.push({ userId, text });
  }
}
