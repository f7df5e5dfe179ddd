import { useEffect, useState } from 'react';

const KEY = 'rovedesk.codeAddress';

/** Outlasts a reload, since a browser may unload the tab while its user fetches the code. */
export function useCodeAddress(given: string | undefined): string | undefined {
  const [kept] = useState(() => sessionStorage.getItem(KEY) ?? undefined);
  const address = given ?? kept;
  useEffect(() => {
    if (address) sessionStorage.setItem(KEY, address);
    return () => sessionStorage.removeItem(KEY);
  }, [address]);
  return address;
}
