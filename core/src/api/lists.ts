import * as z from 'zod';
import { LIMITS } from '../limits';
import { line, paragraphs } from './fields';
import { id } from './protocol';

/** The admin lists, named as their routes are. */
export const LIST_KINDS = ['groups', 'types', 'categories'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const listEntrySchema = z.object({
  id,
  helpdeskId: id,
  name: z.string(),
  /** A deleted entry leaves the pickers, and still names the old tickets that use it. */
  deleted: z.boolean(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

export const listEntryInputSchema = z.object({
  // Names that look the same must be the same text, for a duplicate to be noticed.
  name: line(LIMITS.name)
    .overwrite((name) => name.normalize().replace(/\s+/g, ' '))
    .min(1, 'Enter a name.'),
});

export const savedReplySchema = z.object({
  id,
  authorId: id,
  title: z.string(),
  body: z.string(),
});
export type SavedReply = z.infer<typeof savedReplySchema>;

export const savedReplyInputSchema = z.object({
  title: line(LIMITS.name).min(1, 'Enter a title.'),
  body: paragraphs(LIMITS.body).min(1, 'Enter the reply.'),
});
export type SavedReplyInput = z.infer<typeof savedReplyInputSchema>;
