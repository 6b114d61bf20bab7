import type { PushGateway, PushMessage } from '@ironweek/app/platform/push-gateway';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

type Listener = (message: PushMessage) => void;

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A push provider without a network: `deliver` and `press` stand in for the provider and the user. */
export class FakePushGateway implements PushGateway {
  private readonly messageListeners = new Set<Listener>();
  private readonly pressListeners = new Set<Listener>();
  private token: string | undefined;

  async registerDevice() {
    this.token ??= `fake-${randomUUID()}`;
    return { token: this.token, platform: Platform.OS };
  }

  subscribeToMessages(listener: Listener) {
    return addListener(this.messageListeners, listener);
  }

  subscribeToPresses(listener: Listener) {
    return addListener(this.pressListeners, listener);
  }

  deliver(message: PushMessage): void {
    for (const listener of this.messageListeners) listener(message);
  }

  press(message: PushMessage): void {
    for (const listener of this.pressListeners) listener(message);
  }
}
