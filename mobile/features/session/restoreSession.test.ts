import { createMemoryServer } from '../../../test/app/memoryServer';
import { createTestPhone } from '../../../test/app/testPhone';
import { startWorkday } from '../../../test/app/workday';
import { restoreSession } from './restoreSession';
import { beginSession, signOut } from './signIn';

it('takes a locked keychain for a delay, not a sign-out', async () => {
  const { phone } = await startWorkday();
  jest.spyOn(phone.services.vault, 'read').mockRejectedValueOnce(new Error('The phone is locked.'));
  await phone.dispatch(restoreSession());
  expect(phone.state().session.status).toBe('unavailable');
  await phone.dispatch(restoreSession());
  expect(phone.state().session.status).toBe('signedIn');
  expect(phone.state().copy.meta.cursor).not.toBeNull();
});

it('ignores a token that outlived a reinstall', async () => {
  const { phone } = await startWorkday();
  phone.disk.rows.clear();
  await phone.restart();
  expect(phone.state().session).toMatchObject({ status: 'signedOut', token: null });
});

it('resumes first-run set-up after a restart, until its user signs out', async () => {
  const phone = createTestPhone(createMemoryServer());
  await phone.engine.ready;
  await phone.dispatch(beginSession({ token: 'founder', user: null, helpdesk: null }));
  await phone.restart();
  expect(phone.state().session).toMatchObject({ status: 'setup', token: 'founder' });

  await phone.dispatch(signOut());
  await phone.restart();
  expect(phone.state().session.status).toBe('signedOut');
  expect(phone.disk.token).toBeNull();
});

it('never sends a token to another server', async () => {
  const { phone } = await startWorkday();
  phone.services.apiUrl = 'https://other.test';
  await phone.dispatch(restoreSession());
  expect(phone.state().session).toMatchObject({ status: 'signedOut', token: null });
});
