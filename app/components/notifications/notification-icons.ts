import type { NotificationType } from '@ironweek/core/notifications/schemas';
import type { LucideIconData } from '@lucide/icons';
import BicepsFlexed from '@lucide/icons/icons/biceps-flexed';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Handshake from '@lucide/icons/icons/handshake';
import MessageCircle from '@lucide/icons/icons/message-circle';
import UserPlus from '@lucide/icons/icons/user-plus';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIconData> = {
  follow: UserPlus,
  reaction: BicepsFlexed,
  comment: MessageCircle,
  coach_connected: Handshake,
  routine_assigned: ClipboardList,
};
