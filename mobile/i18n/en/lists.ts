export const lists = {
  title: 'Lists',
  name: 'Name',
  add: 'Add',
  rename: 'Rename {{name}}',
  delete: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'It can no longer be chosen. Tickets that have it keep its name.',
  groups: {
    title: 'Groups',
    add: 'Add a group',
    rename: 'Rename group',
    empty: 'No groups yet. A group, such as Field service, decides who sees a ticket.',
  },
  types: {
    title: 'Ticket types',
    add: 'Add a ticket type',
    rename: 'Rename ticket type',
    empty: 'No types yet. A type, such as Repair, says what kind of work a ticket is.',
  },
  categories: {
    title: 'Categories',
    add: 'Add a category',
    rename: 'Rename category',
    empty: 'No categories yet. A category, such as Printers, says what a ticket is about.',
  },
} as const;
