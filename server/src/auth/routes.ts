import {
  codeRequestSchema,
  profileChangesSchema,
  sessionSchema,
  setupSchema,
  userSchema,
  verificationSchema,
} from '@rovedesk/core';
import { USER_COLUMNS } from '../db/columns';
import { noContent, type Routes } from '../http/routes';
import { sendCode, setUp, signIn } from './signIn';

export const authRoutes: Routes = async (app, services) => {
  const { db, pushSender } = services;

  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { body: codeRequestSchema, response: noContent } },
    async (request, reply) => {
      await sendCode(services, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { body: verificationSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(services, request.body),
  );

  app.post(
    '/setup',
    {
      config: { access: 'token' },
      schema: { body: setupSchema, response: { 200: sessionSchema } },
    },
    (request) => setUp(services, request.session.email, request.body),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'token' }, schema: { response: noContent } },
    async ({ session }, reply) => {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      await pushSender.disconnect([session.id]);
      return reply.status(204).send();
    },
  );

  app.get('/me', { schema: { response: { 200: userSchema } } }, (request) => request.user);

  app.patch(
    '/me',
    { schema: { body: profileChangesSchema, response: { 200: userSchema } } },
    async ({ user, body }) => {
      if (Object.keys(body).length === 0) return user;
      return db
        .updateTable('users')
        .set(body)
        .where('id', '=', user.id)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
    },
  );
};
