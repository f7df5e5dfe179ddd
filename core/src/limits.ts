/** Text limits count Unicode code points, after trimming. */
export const LIMITS = {
  subject: 200,
  body: 10_000,
  name: 100,
  email: 254,
  phone: 40,
  signature: 1_000,
  search: 200,
  photos: 5,
  photoBytes: 10_485_760,
  photoSide: 2_048,
  groupsPerUser: 200,
  pageSize: 50,
  savedTickets: 5_000,
} as const;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const AUTO_CLOSE_AFTER_MS = 7 * DAY_MS;
