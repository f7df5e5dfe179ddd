import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Comment, Ticket } from '@rovedesk/core';
import { ticketInput, withKey } from '../support/tickets';

const WRITERS = 6;

/** Creates and comments without pause. Like a phone, it repeats a write until it is acknowledged. */
export function startWriteLoad(url: string, token: string) {
  const acknowledged: { ticket: Ticket; comment: Comment }[] = [];
  let state: 'writing' | 'finishing' | 'abandoned' = 'writing';

  async function write(path: string, json: unknown) {
    const headers = {
      ...withKey(),
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    };
    while (state !== 'abandoned') {
      const reply = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(json) })
        .then(async (response) => ({ status: response.status, body: await response.json() }))
        .catch(() => undefined);
      if (reply?.status === 201) return reply.body;
      if (reply && reply.status < 500) throw new Error(`${path}: ${reply.body.message}`);
      await sleep(50);
    }
    throw new Error('The load was abandoned.');
  }

  async function work(isPrivate: boolean) {
    while (state === 'writing') {
      const ticket = await write('/tickets', ticketInput());
      const comment = await write(`/tickets/${ticket.id}/comments`, {
        body: randomUUID(),
        isPrivate,
      });
      acknowledged.push({ ticket, comment });
    }
  }
  const writers = Promise.all(Array.from({ length: WRITERS }, (_, index) => work(index > 0)));

  return {
    acknowledged,
    finish() {
      state = 'finishing';
      return writers;
    },
    abandon() {
      state = 'abandoned';
      return Promise.allSettled([writers]);
    },
  };
}
