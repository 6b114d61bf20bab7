import { useQueueEntries } from '../../store/sync-status';
import { SyncBadge } from './SyncBadge';

/** Marks a row that sums `entities` while any of them is not confirmed. A failed one takes precedence. */
export function GroupSyncBadge({ type, entities }: { type: 'meal' | 'water'; entities: readonly { id: string }[] }) {
  const queueEntries = useQueueEntries().filter(
    ({ mutation }) => mutation.type === type && entities.some(({ id }) => id === mutation.key),
  );
  const queueEntry = queueEntries.find(({ failure }) => failure) ?? queueEntries.at(-1);
  return queueEntry ? <SyncBadge type={type} entityKey={queueEntry.mutation.key} isCompact /> : null;
}
