import { z } from 'zod';
import type { PushGateway } from '../platform/push-gateway';
import { sendDeviceToken } from '../services/api/notifications';
import { onAccountClosed } from './account';
import { createPersistedStore } from './persisted-store';

const registrationStore = createPersistedStore({
  name: 'pushRegistration',
  scope: 'device',
  schema: z.object({ sentToken: z.string().nullable() }),
  initialState: { sentToken: null },
});

// The server deletes a token with its login, so the next login must send it again.
onAccountClosed(() => {
  if (registrationStore.getState().sentToken) registrationStore.setState({ sentToken: null });
});

/** Sends the device's token once per login and token, so that an ordinary launch makes no request for it. */
export async function registerForPush(pushGateway: PushGateway): Promise<void> {
  const device = await pushGateway.registerDevice();
  if (!device || device.token === registrationStore.getState().sentToken) return;
  await sendDeviceToken(device);
  registrationStore.setState({ sentToken: device.token });
}
