import * as z from 'zod';
import { LIMITS } from '../limits';
import { clearable, emailField, idField, line, paragraphs } from './fields';
import { id, time } from './protocol';

export const ROLES = ['agent', 'manager', 'admin'] as const;
const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id,
  helpdeskId: id,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  groupIds: z.array(id),
  active: z.boolean(),
  signature: z.string().nullable(),
  notifyNew: z.boolean(),
  notifyComments: z.boolean(),
  notifyAssign: z.boolean(),
  /** E-mail the alerts that were neither read nor shown on a phone. */
  notifyByEmail: z.boolean(),
  createdAt: time,
});
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = z
  .strictObject({
    name: line(LIMITS.name).min(1, 'Enter your name.'),
    signature: clearable(paragraphs(LIMITS.signature)),
    notifyNew: z.boolean(),
    notifyComments: z.boolean(),
    notifyAssign: z.boolean(),
    notifyByEmail: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

const groupIdsField = z
  .array(idField)
  .max(LIMITS.groupsPerUser)
  .overwrite((ids) => [...new Set(ids)]);

export const invitationSchema = z.strictObject({
  email: emailField,
  name: clearable(line(LIMITS.name)),
  role: roleSchema,
  groupIds: groupIdsField.default([]),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const userChangesSchema = z
  .strictObject({ role: roleSchema, groupIds: groupIdsField, active: z.boolean() })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const customerSchema = z.object({
  id,
  helpdeskId: id,
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerInputSchema = z.strictObject({
  email: emailField,
  name: clearable(line(LIMITS.name)),
  phone: clearable(line(LIMITS.phone)),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

/** `GET /customers`: suggestions by any part of an e-mail address, name or phone number. */
export const customerQuerySchema = z.object({ q: line(LIMITS.search).default('') });
