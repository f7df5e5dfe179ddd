import {
  commentSchema,
  customerSchema,
  listEntrySchema,
  ticketEventSchema,
  userSchema,
} from '@rovedesk/core';

// What the API shows of each table that also holds columns of the server's own.

export const USER_COLUMNS = userSchema.keyof().options;
export const LIST_ENTRY_COLUMNS = listEntrySchema.keyof().options;
export const CUSTOMER_COLUMNS = customerSchema.keyof().options;
export const COMMENT_COLUMNS = commentSchema.keyof().options;
export const EVENT_COLUMNS = ticketEventSchema.keyof().options;
