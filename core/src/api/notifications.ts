import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, line } from './fields';
import { id, pageOf, time } from './protocol';

export const notificationSchema = z.object({
  id,
  userId: id,
  ticketId: id,
  kind: z.enum(['new_ticket', 'comment', 'assigned']),
  text: z.string(),
  read: z.boolean(),
  createdAt: time,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];

/** `GET /notifications?cursor=`, newest first. */
export const notificationPageSchema = pageOf(notificationSchema).extend({
  unreadCount: z.number(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** `POST /notifications/shown`: a phone raised these alerts, so they need no e-mail. */
export const notificationIdsSchema = z.object({ ids: z.array(idField).max(LIMITS.pageSize) });

/** `POST /notifications/read`. */
export const markReadSchema = z.union(
  [notificationIdsSchema, z.object({ ticketId: idField }), z.object({ all: z.literal(true) })],
  'Give ids, a ticketId, or all: true.',
);
export type MarkRead = z.infer<typeof markReadSchema>;

export const deviceInputSchema = z.object({
  pushToken: line(500).min(1, 'Enter a push token.'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

/** The first message on the `/push` WebSocket. A browser can set no header there. */
export const pushHelloSchema = z.object({ token: z.string().max(200) });

export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The WebSocket's close code for a token that is unknown or has ended. */
export const PUSH_SIGNED_OUT = 4401;
