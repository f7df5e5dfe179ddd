export const shell = {
  tabs: {
    Tickets: 'Tickets',
    Create: 'Create',
    Notifications: 'Notifications',
    Settings: 'Settings',
  },
  unread: '{{label}}, {{count}} unread',
  noTicketOpen: 'No ticket is open.',
  noTicketOpenHint: 'Choose one from the list to read and answer it here.',
  crashed: 'Something went wrong.',
  crashedHint: 'Your drafts and unsent work are safe.',
  storageUnavailable: "Couldn't read this device's storage.",
  storageUnavailableHint:
    'Nothing was erased. Unlock the device or free some space, then try again.',
} as const;
