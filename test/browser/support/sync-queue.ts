import type { QueueEntry } from '@ironweek/app/services/sync/mutation-queue';
import type { EntityChange } from '@ironweek/core/sync/changes';

import type { Phone } from './phone';

/** Relaunches a signed-in `phone` as if it had been killed with `changes` in its queue. */
export async function relaunchWithQueue(phone: Phone, userId: string, changes: EntityChange[]): Promise<void> {
  for (const [sequence, mutation] of changes.entries()) {
    const key = `ironweek/v1/accounts/${userId}/queue/${mutation.type}/${mutation.key}`;
    const text = JSON.stringify({ sequence, mutation, failure: null } satisfies QueueEntry);
    await phone.page.evaluate((item) => window.previewDevice.storage.setItem(item.key, item.text), { key, text });
  }
  await phone.relaunch();
}
