import type { DeviceToken } from '@ironweek/core/notifications/schemas';

export interface PushContent {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The server half of a push provider. The app's half is `PushGateway`. */
export interface PushSender {
  /** Resolves to `unregistered` when the provider no longer knows the token. A rejection is retried. */
  sendPush(device: DeviceToken, content: PushContent): Promise<'sent' | 'unregistered'>;
}
