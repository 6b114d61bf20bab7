export const notifications = {
  title: 'Notifications',
  unreadLabel_zero: '{{label}}',
  unreadLabel_one: '{{label}}, 1 unread',
  unreadLabel_other: '{{label}}, {{count}} unread',
  overflowCount: '{{count}}+',
  unread: 'New',
  event: {
    follow: 'started following you',
    reaction: 'reacted to your post',
    comment: 'commented on your post',
    coach_connected: 'is now your client',
    routine_assigned: 'assigned you a routine',
  },
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Follows, reactions, comments and news from your coach appear here.',
  permission: { title: 'Hear about it right away', action: 'Allow notifications' },
  settings: {
    title: 'Notification settings',
    group: 'Notify me about',
    types: {
      follow: 'New followers',
      reaction: 'Reactions',
      comment: 'Comments',
      coach_connected: 'Coach connections',
      routine_assigned: 'Assigned routines',
    },
  },
} as const;
