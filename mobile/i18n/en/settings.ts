export const settings = {
  offline: "You're offline. Changes here need a connection.",
  profile: {
    edit: 'Edit profile',
    name: 'Name',
    signature: 'Signature',
    signatureHint: 'Added below your public replies.',
    noSignature: 'No signature yet.',
    saved: 'Profile saved.',
  },
  alerts: {
    title: 'Notify me of',
    notifyNew: 'New tickets in my groups',
    notifyComments: 'Comments on my tickets',
    notifyAssign: 'Assignments',
    notifyByEmail: 'Missed alerts, by e-mail',
    notifyByEmailHint: "When one hasn't reached your phone in two minutes.",
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  teamHint: 'Invite people, and set roles and groups',
  listsHint: 'Groups, ticket types and categories',
  unsent: 'Unsent work',
  unsentCount_zero: 'Everything is sent',
  unsentCount_one: '{{count}} item on this device',
  unsentCount_other: '{{count}} items on this device',
  signOut: 'Sign out',
  signOutWarning: {
    title: 'Sign out with unsent work?',
    message_one:
      "{{count}} item hasn't been sent. It stays on this device, and nobody sees it until you sign in here again.",
    message_other:
      "{{count}} items haven't been sent. They stay on this device, and nobody sees them until you sign in here again.",
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  version: 'Rovedesk {{version}}',
} as const;
