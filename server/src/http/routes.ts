import { idField, type Page } from '@rovedesk/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Clock } from '../clock';
import type { Db } from '../db/database';
import type { Mailer } from '../mail/mailer';
import type { PushSender } from '../push/pushSender';

/** All that the server reaches outside itself. An entry point hands these in. */
export interface Services {
  db: Db;
  mailer: Mailer;
  pushSender: PushSender;
  clock: Clock;
}

/** One feature's routes. */
export type Routes = FastifyPluginAsyncZod<Services>;

export const idParams = z.object({ id: idField });

export const noContent = { 204: z.undefined().describe('Done') };

export const adminOnly = { access: 'admin' } as const;

/** A list that is short enough to send whole. */
export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
