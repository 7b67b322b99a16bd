import { addAlert, type AlertDestination } from '../../store/alertStore';
import { getAccountId } from '../../store/authStore';
import { subscribeToServer } from '../sync/subscription';

/** Delivers operator alerts. */
export interface PushGateway {
  /** Subscribes the device with the account's access token, and returns the function that unsubscribes it. */
  register(token: string): () => void;
  /** Shows `text` to the operator `userId` on the staff screens, with a link to `destination`. */
  notify(userId: string, text: string, destination?: AlertDestination): void;
}

/** Returns the production gateway, which uses the server's WebSocket and no push vendor. */
export function createPushGateway(): PushGateway {
  const gateway: PushGateway = {
    register: (token) => subscribeToServer(token, gateway.notify),
    notify: (userId, text, destination) => {
      if (userId === getAccountId()) addAlert({ text, destination });
    },
  };
  return gateway;
}
