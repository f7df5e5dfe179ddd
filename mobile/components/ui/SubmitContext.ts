import { createContext } from 'react';

/** What Enter does in the one-line fields below it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
