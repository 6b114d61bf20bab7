import type { NotificationType } from '@ironweek/core/notifications/schemas';
import type { LucideIcon } from 'lucide-react-native';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
  follow: UserPlus,
  reaction: BicepsFlexed,
  comment: MessageCircle,
  coach_connected: Handshake,
  routine_assigned: ClipboardList,
};
