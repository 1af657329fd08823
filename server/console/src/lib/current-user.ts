import { createContext, use } from 'react';
import type { Schemas } from '../api/types.ts';

export const CurrentUserContext = createContext<Schemas['CurrentUser'] | undefined>(undefined);

export function useCurrentUser(): Schemas['CurrentUser'] {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside CurrentUserContext');
  return user;
}
