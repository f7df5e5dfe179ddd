import { setTimeout as sleep } from 'node:timers/promises';
import { selectActions } from '@/features/queue/queueSlice';
import { catchUp } from '@/features/sync/pullChanges';
import { pullOwnTimelines } from '@/features/sync/pullTimelines';
import { backlogOf, workAtRandom } from './agent';
import { audit } from './audit';
import { createPhone, type Phone } from './phone';
import { createWorld, type World } from './world';

const PATIENCE_MS = 120_000;

/** The faults stop, and nobody taps anything. */
async function comeToRest(world: World, phones: Phone[]) {
  world.faulty = false;
  for (const phone of phones) phone.setOffline(false);
  const deadline = Date.now() + PATIENCE_MS;
  for (let calmRounds = 0; calmRounds < 3 && Date.now() < deadline; await sleep(20)) {
    await world.settle();
    for (const phone of phones) await phone.open();
    const sent = phones.every((phone) => backlogOf(phone) === 0);
    calmRounds = sent ? calmRounds + 1 : 0;
    if (!sent) continue;
    for (const phone of phones) {
      // What is audited must have come back from the disk.
      if (calmRounds === 2) phone.kill();
      await phone.open();
      await phone.tap(async (dispatch) => {
        await dispatch(catchUp());
        while (await dispatch(pullOwnTimelines()));
      });
    }
  }
}

/** Four phones share a helpdesk through every kind of fault. Resolves to what the audit found. */
export async function simulate({ seed, actions, idempotency = true }) {
  const world = await createWorld();
  const [north, south] = world.groups;
  const users = [
    world.team.admin,
    await world.team.addUser({ role: 'manager', groupIds: [north, south] }),
    await world.team.addUser({ groupIds: [north] }),
    await world.team.addUser({ groupIds: [south] }),
  ];
  const phones = users.map((user, n) => createPhone(world, user, seed * 10 + n, idempotency));
  try {
    await Promise.all(
      phones.map((phone, n) =>
        workAtRandom(world, phone, seed * 10 + 5 + n, actions / users.length),
      ),
    );
    await comeToRest(world, phones);
    const total = (count: (phone: Phone) => number) =>
      phones.reduce((sum, phone) => sum + count(phone), 0);
    const tally = {
      actions: total((phone) => phone.ledger.size),
      applied: (await world.referee.db.selectFrom('idempotency_keys').select('key').execute())
        .length,
      'discarded by their author': total((phone) => phone.discarded.size),
      'left showing as failed or held': total((phone) => selectActions(phone.state()).length),
      ...world.tally,
    };
    return { faults: await audit(world, phones), tally };
  } finally {
    for (const phone of phones) phone.kill();
    await world.close();
  }
}
