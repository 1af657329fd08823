import { createContext } from 'react';

/** Reports to the enclosing `Screen` whether its content has scrolled under the header. */
export const ScrollContext = createContext<((isScrolled: boolean) => void) | null>(null);
