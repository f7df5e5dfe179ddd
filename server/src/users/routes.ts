import { invitationSchema, pageOf, userChangesSchema, userSchema } from '@rovedesk/core';
import { USER_COLUMNS } from '../db/columns';
import { adminOnly, idParams, onlyPage, type Routes } from '../http/routes';
import { changeUser } from './changeUser';
import { inviteUser } from './inviteUser';

export const userRoutes: Routes = async (app, services) => {
  app.get('/users', { schema: { response: { 200: pageOf(userSchema) } } }, () =>
    services.db.selectFrom('users').select(USER_COLUMNS).orderBy('name').execute().then(onlyPage),
  );

  app.post(
    '/users',
    { config: adminOnly, schema: { body: invitationSchema, response: { 201: userSchema } } },
    async ({ user, body }, reply) => reply.status(201).send(await inviteUser(services, user, body)),
  );

  app.patch(
    '/users/:id',
    {
      config: adminOnly,
      schema: { params: idParams, body: userChangesSchema, response: { 200: userSchema } },
    },
    ({ user, params, body }) =>
      changeUser(services, { actor: user, userId: params.id, changes: body }),
  );
};
