import type { Server } from 'node:http';
import type { DeviceToken } from '@ironweek/core/notifications/schemas';
import type { PushContent, PushSender } from '@ironweek/server/modules/notifications/push-sender';
import { WebSocketServer, type WebSocket } from 'ws';

/** The server half of `FakePushGateway`: it relays each push to the WebSocket that the device opened with its token. */
export class FakePushSender implements PushSender {
  private readonly socketsByToken = new Map<string, WebSocket>();
  private socketServer: WebSocketServer | undefined;

  acceptDevices(server: Server): void {
    this.socketServer = new WebSocketServer({ server, path: '/development/push' });
    // It repeats the errors of `server`, which `listen` reports.
    this.socketServer.on('error', () => undefined);
    this.socketServer.on('connection', (socket, request) => {
      const token = new URLSearchParams(request.url?.split('?')[1]).get('token') ?? '';
      this.socketsByToken.set(token, socket);
      socket.on('error', () => socket.terminate());
      socket.on('close', () => this.socketsByToken.get(token) === socket && this.socketsByToken.delete(token));
    });
  }

  disconnectDevices(): void {
    this.socketServer?.close();
    for (const socket of this.socketServer?.clients ?? []) socket.terminate();
  }

  async sendPush({ token }: DeviceToken, content: PushContent): Promise<'sent'> {
    this.socketsByToken.get(token)?.send(JSON.stringify(content));
    return 'sent';
  }
}
