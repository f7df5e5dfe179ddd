import * as z from 'zod';
import { LIMITS } from '../limits';
import { emailField, line, timeZoneField } from './fields';
import { userSchema } from './people';
import { id, time } from './protocol';

export const CODE_LENGTH = 6;

export const helpdeskSchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  nextTicketNumber: z.number(),
  createdAt: time,
});
export type Helpdesk = z.infer<typeof helpdeskSchema>;

export const codeRequestSchema = z.object({ email: emailField });

export const verificationSchema = z.object({
  email: emailField,
  code: z
    .string('Enter the six-digit code.')
    .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter the six-digit code.'),
});
export type Verification = z.infer<typeof verificationSchema>;

export const setupSchema = z.object({
  name: line(LIMITS.name).min(1, 'Enter a name for the helpdesk.'),
  timeZone: timeZoneField,
});
export type Setup = z.infer<typeof setupSchema>;

/** `user` and `helpdesk` are null until first-run set-up is done. */
export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema.nullable(),
  helpdesk: helpdeskSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
