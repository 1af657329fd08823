import {
  Building2,
  CreditCard,
  Download,
  LayoutDashboard,
  ScrollText,
  Upload,
  Users,
  UserX,
  type LucideIcon,
} from 'lucide-react';

export interface NavigationItem {
  path: string;
  label: string;
  icon: LucideIcon;
}

export const NAVIGATION_GROUPS: { label: string; items: NavigationItem[] }[] = [
  {
    label: 'Inspections',
    items: [
      { path: '/', label: 'Overview', icon: LayoutDashboard },
      { path: '/export', label: 'Export history', icon: Download },
    ],
  },
  {
    label: 'Team',
    items: [
      { path: '/people', label: 'People', icon: Users },
      { path: '/import', label: 'Import people', icon: Upload },
      { path: '/deletion-requests', label: 'Deletion requests', icon: UserX },
    ],
  },
  {
    label: 'Settings',
    items: [
      { path: '/organization', label: 'Organization', icon: Building2 },
      { path: '/subscription', label: 'Subscription', icon: CreditCard },
      { path: '/audit-log', label: 'Audit log', icon: ScrollText },
    ],
  },
];
