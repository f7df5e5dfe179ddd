/** `key` is the same for the same content, so that a mail sent again after a crash shows once. */
export const messageIdFor = (key: string, publicUrl: string): string =>
  `<${key}@${new URL(publicUrl).hostname}>`;

export const ticketLink = (ticketId: string, publicUrl: string): string =>
  `${publicUrl}/app/tickets/${ticketId}`;
