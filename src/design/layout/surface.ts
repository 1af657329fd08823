import { createContext, use } from 'react';

export type Surface = 'page' | 'card' | 'floating';

export const SurfaceContext = createContext<Surface>('page');

/** Returns the name of the background colour behind the calling component. */
export function useSurface(): Surface {
  return use(SurfaceContext);
}
