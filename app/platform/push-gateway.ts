export interface DeviceRegistration {
  token: string;
  platform: string;
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Remote notifications. Each `subscribe` method returns `unsubscribe`. */
export interface PushGateway {
  /** Returns `null` when the device cannot receive notifications. */
  registerDevice(): Promise<DeviceRegistration | null>;
  /** Reports messages that arrive while the app is open. */
  subscribeToMessages(listener: (message: PushMessage) => void): () => void;
  subscribeToPresses(listener: (message: PushMessage) => void): () => void;
}
