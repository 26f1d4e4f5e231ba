import { createContext } from 'react';

/** Holds the function that opens the drawer. It is undefined while the drawer is permanent. */
export const DrawerContext = createContext<(() => void) | undefined>(undefined);
