export const time = {
  justNow: 'Just now',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  ago: '{{span}} ago',
  left: '{{span}} left',
  overdue: '{{span}} overdue',
} as const;
