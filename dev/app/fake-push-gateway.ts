import { getPlatform } from '@ironweek/app/platform/current-platform';
import type { PushGateway, PushMessage } from '@ironweek/app/platform/push-gateway';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const TOKEN_KEY = 'preview-push-token';
const RECONNECT_DELAY_MS = 5000;

type Listener = (message: PushMessage) => void;

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The browser keeps its token across launches, as a real device does. A development build has no `localStorage`. */
function loadToken(): string {
  const storage: Storage | undefined = globalThis.localStorage;
  const token = storage?.getItem(TOKEN_KEY) ?? `fake-${randomUUID()}`;
  storage?.setItem(TOKEN_KEY, token);
  return token;
}

/** Receives the pushes of the development server's `FakePushSender`. `deliver` and `press` simulate further ones. */
export class FakePushGateway implements PushGateway {
  private readonly messageListeners = new Set<Listener>();
  private readonly pressListeners = new Set<Listener>();
  private token: string | undefined;
  /** Handles a push from the server. The browser preview replaces it, to show a banner while in the background. */
  onServerPush: Listener = (message) => this.deliver(message);

  async registerDevice() {
    if (!this.token) {
      this.token = loadToken();
      this.connectToServer();
    }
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

  private connectToServer(): void {
    const socket = new WebSocket(
      `${getPlatform().apiBaseUrl.replace(/^http/, 'ws')}/development/push?token=${this.token}`,
    );
    socket.onmessage = ({ data }: MessageEvent<string>) => this.onServerPush(JSON.parse(data) as PushMessage);
    socket.onclose = () => setTimeout(() => this.connectToServer(), RECONNECT_DELAY_MS);
  }
}
