import type { Connectivity } from './Services';

export function watchNetwork(): Connectivity['onNetworkChange'] {
  return (handler) => {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => handler(navigator.onLine), { signal: listening.signal });
    }
    return () => listening.abort();
  };
}
