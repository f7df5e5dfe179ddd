export const resolve = {
  title_one: 'Resolve ticket',
  title_other: 'Resolve {{count}} tickets',
  note: 'Resolution note',
  noteHint: 'Optional. The customer never sees it.',
  notePlaceholder: 'What fixed it?',
  confirm: 'Resolve',
  done_one: 'Ticket resolved.',
  done_other: '{{count}} tickets resolved.',
} as const;
