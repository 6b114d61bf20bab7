import type { NotificationGroup } from './local-notifications';

/** Routes presses to the listeners of their group, and holds a press until that group has a listener. */
export class NotificationPresses {
  private readonly subscriptions = new Set<{ group: NotificationGroup; listener: () => void }>();
  private pendingGroup: string | undefined;

  emit(group: string): void {
    const subscriptions = [...this.subscriptions].filter((subscription) => subscription.group === group);
    this.pendingGroup = subscriptions.length === 0 ? group : undefined;
    for (const { listener } of subscriptions) listener();
  }

  subscribe(group: NotificationGroup, listener: () => void): () => void {
    const subscription = { group, listener };
    this.subscriptions.add(subscription);
    if (this.pendingGroup === group) this.emit(group);
    return () => void this.subscriptions.delete(subscription);
  }
}
