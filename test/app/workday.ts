import { createMemoryServer } from './memoryServer';
import { createTestPhone } from './testPhone';

/** Ann is signed in and synced, with one ticket of her own. Bo is her colleague. */
export async function startWorkday(options?: Parameters<typeof createTestPhone>[1]) {
  const server = createMemoryServer();
  const ann = server.addUser('Ann Agent');
  const bo = server.addUser('Bo Berg', { role: 'admin' });
  const ticket = server.addTicket(bo, { assigneeId: ann.id });
  const phone = createTestPhone(server, options);
  await phone.signIn(ann);
  const commentsOn = (id: string) => server.records.get(id)!.comments.map(({ body }) => body);
  return { server, ann, bo, ticket, phone, commentsOn };
}
