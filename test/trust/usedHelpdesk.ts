import { createHash } from 'node:crypto';
import { runDueJobs } from '../support/jobs';
import { photoFile, uploaderFor } from '../support/photos';
import type { ApiClient, TestServer } from '../support/server';
import { createTicket, withKey } from '../support/tickets';

export const UNSENT_REPLY = { body: 'The part arrives on Monday.', isPrivate: false };

export const postUnsentReply = (api: ApiClient, ticketId: string) =>
  api.post(`/tickets/${ticketId}/comments`, UNSENT_REPLY, withKey('the last reply'));

/** Makes a helpdesk with something of every kind in it, and one reply yet to be mailed. */
export async function createUsedHelpdesk(server: TestServer) {
  const { admin, addUser, addGroup, addEntry } = await server.createHelpdesk();
  const { id: groupId } = await addGroup('Field service');
  const agent = await addUser({ name: 'Bo Berg', groupIds: [groupId], signature: 'Bo' });
  const [api, agentApi] = [server.as(admin), server.as(agent)];
  const upload = uploaderFor(server.app, agent);
  await api.put('/devices', { pushToken: 'first-phone', platform: 'android' });
  await api.post('/saved-replies', { title: 'On our way', body: 'We are on our way.' });

  const { id } = await createTicket(agentApi, {
    subject: 'Kein Warmwasser bei Müller 🚿',
    customer: { email: 'wang@customer.example', name: '王經理', phone: '+49 30 1234' },
    typeId: (await addEntry('types', 'Repair')).id,
    categoryId: (await addEntry('categories', 'Heating')).id,
    assigneeId: agent.id,
    groupId,
  });
  await upload(id, { file: await photoFile('red') });
  await api.post(`/tickets/${id}/comments`, { body: 'Under warranty.', isPrivate: true });
  const reply = await agentApi.post(`/tickets/${id}/comments`, {
    body: "It's mended.\nSee the photo.",
    isPrivate: false,
  });
  await upload(id, { commentId: reply.body.id });
  await agentApi.patch(`/tickets/${id}`, { status: 'resolved', resolutionNote: 'New valve.' });
  await api.delete(`/tickets/${(await createTicket(api)).id}`);
  await runDueJobs(server);

  const openTicket = await createTicket(api);
  const unsent = await postUnsentReply(api, openTicket.id);
  return { admin, openTicketId: openTicket.id, unsentReplyId: unsent.body.id };
}

const LISTS = [
  '/me',
  '/users',
  '/groups',
  '/types',
  '/categories',
  '/saved-replies',
  '/notifications',
  '/tickets',
];

/** All that the API shows this user, by path. A photo is given as its digest. */
export async function readEverything(api: ApiClient) {
  const replies = {};
  async function read(path: string) {
    const { status, body, bytes } = await api.get(path);
    if (status !== 200) throw new Error(`GET ${path} answered ${status}.`);
    return (replies[path] = body ?? createHash('sha256').update(bytes).digest('hex'));
  }

  for (const path of LISTS) await read(path);
  for (const { id } of replies['/tickets'].items) {
    for (const { url, thumbnailUrl } of (await read(`/tickets/${id}`)).attachments) {
      await read(url);
      await read(thumbnailUrl);
    }
  }
  return replies;
}
