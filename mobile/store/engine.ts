import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { reachabilityChanged, tick } from '@/features/connection/connectionSlice';
import { trimCopy } from '@/features/copy/takeIn';
import { sendLane } from '@/features/queue/sender';
import { followOtherTab, restoreSession } from '@/features/session/restoreSession';
import { catchUp, pullChanges } from '@/features/sync/pullChanges';
import { pullThumbnails } from '@/features/sync/pullPhotos';
import type { Services } from '@/services/Services';
import { ignoreFailure } from './Failure';
import { createLoop, type Loop } from './loop';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, AsyncThunk, RootState, Runtime } from './types';

/** The app without its screens: the store, and the loops that send work and pull changes. */
export interface Engine {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Resolves once what is on the disk is in the store. */
  ready: Promise<void>;
  stop(): void;
}

const engines = new WeakMap<Services, Engine>();

function startEngine(services: Services): Engine {
  const { clock, connectivity, tabs } = services;
  const loop = (pass: AsyncThunk<number | void>): Loop => createLoop(clock, () => dispatch(pass));
  const ticker = loop(tick());
  const runtime: Runtime = {
    services,
    sync: loop(pullChanges()),
    senders: [loop(sendLane('text')), loop(sendLane('photos'))],
    thumbnails: loop(pullThumbnails()),
    flushCache: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: createRootReducer(services),
    // Both checks walk every saved ticket at every dispatch.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const dispatch: AppDispatch = store.dispatch;

  let onCacheRead = (): void => undefined;
  const cacheRead = new Promise<void>((resolve) => (onCacheRead = resolve));
  const persistor = persistStore(store, null, onCacheRead);
  const ready = Promise.all([cacheRead, ticker.run()]).then(() => dispatch(restoreSession()));
  const whenReady = (work: () => unknown): void => void ready.then(work).catch(ignoreFailure);

  const subscriptions = [
    connectivity.onNetworkChange((connected) =>
      whenReady(() => (connected ? dispatch(catchUp()) : dispatch(reachabilityChanged(false)))),
    ),
    connectivity.onForegroundChange((inForeground) =>
      whenReady(async () => {
        if (!inForeground) return dispatch(trimCopy());
        if (store.getState().session.status === 'unavailable') await dispatch(restoreSession());
        return Promise.all([ticker.run(), dispatch(catchUp())]);
      }),
    ),
    tabs.onWriteElsewhere((keys) => whenReady(() => dispatch(followOtherTab(keys)))),
  ];

  function stop(): void {
    engines.delete(services);
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const each of [ticker, runtime.sync, runtime.thumbnails, ...runtime.senders]) each.stop();
  }

  return { store, ready, stop };
}

/** Started at first use. The screens and the background task share it, as they share a disk. */
export function engineFor(services: Services): Engine {
  const engine = engines.get(services) ?? startEngine(services);
  engines.set(services, engine);
  return engine;
}
