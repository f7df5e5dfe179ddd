export const notifications = {
  channel: 'Tickets',
  empty: "You're all caught up.",
  emptyHint: 'New tickets, comments and assignments show up here.',
  notLoaded: "Couldn't load your notifications.",
  unread: 'Unread',
  markRead: 'Mark read: {{text}}',
  markAllRead: 'Mark all read',
  open: 'Open',
  kind: {
    new_ticket: 'New ticket',
    comment: 'New comment',
    assigned: 'Assigned to you',
  },
  permission: {
    off: 'Notifications are off',
    why: 'Turn them on so that you miss no ticket.',
    inBrowser: "Allow them in your browser's settings for this site.",
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
} as const;
