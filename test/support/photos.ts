import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';

/** A plain picture, for sharp to finish in any format. */
export const picture = (width = 60, height = 40, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

export const photoFile = (colour?: string) => picture(60, 40, colour).jpeg().toBuffer();

/** The parts in the order given. A buffer becomes a file. */
export function formOf(parts: Record<string, string | Buffer | File>) {
  const form = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    const isBytes = Buffer.isBuffer(part);
    form.append(
      name,
      isBytes ? new File([new Uint8Array(part)], 'meter.jpg', { type: 'image/jpeg' }) : part,
    );
  }
  return form;
}

/** Uploads as this user, with a small JPEG unless the parts hold a `file`. */
export function uploaderFor(app: FastifyInstance, { token }: { token: string }) {
  return async (ticketId: string, parts: Parameters<typeof formOf>[0] = {}, headers = {}) => {
    const reply = await app.inject({
      method: 'POST',
      url: `/tickets/${ticketId}/attachments`,
      headers: { authorization: `Bearer ${token}`, ...headers },
      payload: formOf({ ...parts, file: parts.file ?? (await photoFile()) }),
    });
    return { status: reply.statusCode, body: reply.json() };
  };
}
