import { selectOnline } from '@/features/connection/connectionSlice';
import { unsentPhotoName } from '@/features/copy/photoNames';
import { takeIn } from '@/features/copy/takeIn';
import { selectSignedIn } from '@/features/session/sessionSlice';
import { Failure, ignoreFailure } from '@/store/Failure';
import { backoffMs } from '@/services/backoff';
import type { AsyncThunk, RootState } from '@/store/types';
import { sendable } from './ordering';
import { MAX_ATTEMPTS, photosOf, type PendingAction } from './pendingAction';
import { actionBackedOff, actionRested, selectActions, selectActionsOf } from './queueSlice';
import { sendAction } from './sendAction';
import { amendAction, changeWork, readAction, removalOf } from './workStorage';

type Lane = 'text' | 'photos';

/** These ask for patience, and say nothing against the action. */
const TRY_LATER = [408, 429];

/** Resolves once both lanes have sent all that they can for now. */
export const sendWork =
  (): AsyncThunk =>
  async (_dispatch, _getState, { senders }) => {
    // Text that was sent frees the photos behind it, so both lanes look twice.
    await Promise.all(senders.map((lane) => lane.run()));
    await Promise.all(senders.map((lane) => lane.run()));
  };

/** Removes actions from the disk, and then their photos. Throws a `Failure`. */
export const eraseActions =
  (actions: readonly PendingAction[]): AsyncThunk =>
  async (dispatch, _getState, { services: { photos } }) => {
    await dispatch(changeWork(() => removalOf(actions)));
    const names = photosOf(actions).map(({ id }) => unsentPhotoName(id));
    if (names.length > 0) await photos.remove(names).catch(ignoreFailure);
    void dispatch(sendWork());
  };

/**
 * An applied action leaves the disk after its result has reached it, so a restart shows one of
 * the two. If it can't be removed, the next start replays it, which changes nothing.
 */
export const eraseSettled =
  (actions: readonly PendingAction[]): AsyncThunk =>
  async (dispatch, _getState, { flushCache }) => {
    if (actions.length === 0) return;
    await flushCache();
    await dispatch(eraseActions(actions)).catch(() => void dispatch(sendWork()));
  };

function afterFailure(action: PendingAction, { kind, refusal }: Failure): PendingAction {
  if (kind === 'server') {
    const attempts = action.attempts + 1;
    return { ...action, attempts, failure: attempts < MAX_ATTEMPTS ? null : { cause: 'attempts' } };
  }
  if (!refusal || TRY_LATER.includes(refusal.status)) return action;
  const { code, message, fields } = refusal;
  return { ...action, failure: { cause: 'refused', code, message, fields } };
}

/** Tries an action once, and says whether it is to be tried again after a wait. */
const attempt =
  (queued: PendingAction): AsyncThunk<boolean> =>
  async (dispatch, _getState, { services: { photos } }) => {
    const photo = queued.kind === 'attach' ? queued.payload.photo : undefined;
    const file = photo && (await photos.filePart(unsentPhotoName(photo.id), photo.fileName));
    // Nothing is awaited between this read and the request, so it goes out as its author.
    const action = await dispatch(readAction(queued.id));
    if (!action) {
      dispatch(takeIn({ reports: [], settled: [queued] }));
      return false;
    }
    if (file === null || action.failure) {
      const failure = action.failure ?? { cause: 'photoMissing' };
      await dispatch(amendAction(action.id, (stored) => ({ ...stored, failure })));
      return false;
    }
    try {
      const report = await dispatch(sendAction(action, file));
      dispatch(takeIn({ reports: [{ ...report, ownWrite: true }], settled: [action] }));
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const failed = afterFailure(action, error);
      if (failed !== action)
        await dispatch(amendAction(action.id, (now) => afterFailure(now, error)));
      return error.kind !== 'stale' && !failed.failure;
    }
    await dispatch(eraseSettled([action]));
    return false;
  };

function nextAction(state: RootState, lane: Lane): PendingAction | undefined {
  if (!selectSignedIn(state)) return undefined;
  return selectActions(state).find(
    (action) =>
      (action.kind === 'attach') === (lane === 'photos') &&
      !state.queue.resting.includes(action.id) &&
      sendable(selectActionsOf(state, action.ticketId)).includes(action),
  );
}

/** The pass of one lane's loop: sends its actions one at a time, oldest first. */
export function sendLane(lane: Lane): AsyncThunk {
  const setbacks = new Map<string, number>();

  return async (dispatch, getState, { services: { clock } }) => {
    for (;;) {
      const action = nextAction(getState(), lane);
      if (!action) return;
      const { id } = action;
      if (!(await dispatch(attempt(action)))) {
        setbacks.delete(id);
        continue;
      }
      // With the server away the whole lane backs off. Otherwise only this action does.
      if (!selectOnline(getState())) throw new Failure('unreachable');
      const count = (setbacks.get(id) ?? 0) + 1;
      setbacks.set(id, count);
      dispatch(actionBackedOff(id));
      clock.after(backoffMs(count), () => {
        dispatch(actionRested(id));
        void dispatch(sendWork());
      });
    }
  };
}
