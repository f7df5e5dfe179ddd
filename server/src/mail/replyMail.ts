import type { Mail } from './mailer';
import { messageIdFor } from './references';

/** All that a customer's mail is made from. No note of any kind is in it. */
export interface Reply {
  id: string;
  ticketId: string;
  number: number;
  subject: string;
  body: string;
  customerName: string | null;
  customerEmail: string;
  authorName: string;
  authorEmail: string;
  signature: string | null;
}

export type MailedPhoto = NonNullable<Mail['attachments']>[number] & { id: string };

function inThread(
  reply: Reply,
  publicUrl: string,
  key: string,
  text: string,
  photos: MailedPhoto[],
): Mail {
  const thread = messageIdFor(`ticket.${reply.ticketId}`, publicUrl);
  return {
    to: { name: reply.customerName ?? '', address: reply.customerEmail },
    replyTo: { name: reply.authorName, address: reply.authorEmail },
    subject: `[#${reply.number}] ${reply.subject}`,
    text: reply.signature ? `${text}\n\n-- \n${reply.signature}\n` : `${text}\n`,
    messageId: messageIdFor(key, publicUrl),
    inReplyTo: thread,
    references: [thread],
    attachments: photos.map(({ id, ...file }) => file),
  };
}

export function replyMail(reply: Reply, photos: MailedPhoto[], publicUrl: string): Mail {
  return inThread(reply, publicUrl, `reply.${reply.id}.${photos.length}`, reply.body, photos);
}

export function latePhotosMail(reply: Reply, photos: MailedPhoto[], publicUrl: string): Mail {
  const text = `${photos.length > 1 ? 'These photos go' : 'This photo goes'} with my earlier reply.`;
  return inThread(reply, publicUrl, `photos.${photos.at(-1)?.id}`, text, photos);
}
