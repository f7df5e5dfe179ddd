import { DAY_MS, HOUR_MS, MINUTE_MS, timeAfter } from '@rovedesk/core';
import { formatAgo, formatDateTime, formatTimeLeft } from './time';

const NOW = '2027-03-20T12:00:00.000Z';

test.each([
  [-20_000, 'Just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [HOUR_MS - 1, '1 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('%d ms back reads %p', (ms, text) => {
  expect(formatAgo(timeAfter(NOW, -ms), NOW)).toBe(text);
});

test.each([
  [4 * HOUR_MS - 5_000, '4 h left'],
  [7 * DAY_MS, '7 days left'],
  [-1, '1 min overdue'],
])('a due time %d ms ahead reads %p', (ms, text) => {
  expect(formatTimeLeft(timeAfter(NOW, ms), NOW)).toBe(text);
});

test('a time is written in the named zone, with its year only if that is another', () => {
  expect(formatDateTime(NOW, NOW, 'Asia/Tokyo')).toBe(
    formatDateTime(timeAfter(NOW, 9 * HOUR_MS), NOW, 'UTC'),
  );
  expect(formatDateTime(NOW, NOW)).not.toContain('2027');
  expect(formatDateTime('2025-06-01T12:00:00.000Z', NOW)).toContain('2025');
});
