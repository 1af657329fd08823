import type { PropsWithChildren, ReactElement } from 'react';

import { DARK_THEME } from './themes';
import { ThemeOverrideContext } from './use-theme';

/** Applies the dark theme to `children` regardless of the system colour scheme. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeOverrideContext value={DARK_THEME}>{children}</ThemeOverrideContext>;
}
