import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rovedesk/core';
import { getCalendars } from 'expo-localization';
import { t } from '.';

const DATE_INSTEAD_AFTER_MS = 7 * DAY_MS;
const DAY = { day: 'numeric', month: 'short' } as const;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

export const phoneTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export const zoneLabel = (timeZone: string): string => timeZone.replaceAll('_', ' ');

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(time: string, options: Intl.DateTimeFormatOptions): string {
  // The offset is in the key because a formatter keeps the zone in which it was made.
  const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(time));
}

function yearUnlessCurrent(time: string, now: string): Intl.DateTimeFormatOptions {
  return new Date(time).getFullYear() === new Date(now).getFullYear() ? {} : { year: 'numeric' };
}

function formatSpan(ms: number): string {
  const minutes = Math.max(1, Math.round(ms / MINUTE_MS));
  if (minutes < 60) return t('time.minutes', { count: minutes });
  const hours = Math.round(ms / HOUR_MS);
  if (hours < 48) return t('time.hours', { count: hours });
  return t('time.days', { count: Math.round(ms / DAY_MS) });
}

/** "Just now", "5 min ago" or "3 days ago", and the date once it is a week old. */
export function formatAgo(time: string, now: string): string {
  const elapsed = Date.parse(now) - Date.parse(time);
  if (elapsed < MINUTE_MS) return t('time.justNow');
  if (elapsed < DATE_INSTEAD_AFTER_MS) return t('time.ago', { span: formatSpan(elapsed) });
  return format(time, { ...DAY, ...yearUnlessCurrent(time, now) });
}

/** "4 h left" or "2 days overdue". */
export function formatTimeLeft(dueAt: string, now: string): string {
  const left = Date.parse(dueAt) - Date.parse(now);
  return t(left < 0 ? 'time.overdue' : 'time.left', { span: formatSpan(Math.abs(left)) });
}

/** "Jan 7, 3:05 PM", as the phone writes it, in its own zone or a named one. */
export function formatDateTime(time: string, now: string, timeZone?: string): string {
  return format(time, {
    ...DAY,
    ...CLOCK,
    ...yearUnlessCurrent(time, now),
    ...(timeZone && { timeZone }),
  });
}
