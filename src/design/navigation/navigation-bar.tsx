import type { ReactElement } from 'react';

import { useLayout } from '../layout/use-layout';
import { SideRail } from './side-rail';
import { TabBar, type NavigationProps } from './tab-bar';

export function NavigationBar(props: NavigationProps): ReactElement {
  return useLayout().isTablet ? <SideRail {...props} /> : <TabBar {...props} />;
}
