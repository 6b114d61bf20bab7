import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** Calls `visit` for each item, and yields to the event loop after every time slice. */
export async function iterateCooperatively<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let deadlineMs = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < deadlineMs) continue;
    await setImmediate();
    deadlineMs = performance.now() + TIME_SLICE_MS;
  }
}
