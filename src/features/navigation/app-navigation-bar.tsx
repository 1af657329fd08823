import Building from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '@/design';
import { useOpenRetakeCount } from '@/features/retakes/use-open-retake-count';
import { useReviewQueueCount } from '@/features/review/use-review-queue-count';
import { useIsManager } from '@/lib/session';

interface AppNavigationBarProps {
  selectedRoute: string | undefined;
  onSelect: (route: string) => void;
}

/** The one definition of the tabs, shown as a tab bar on phones and a side rail on tablets. Keys are route names. */
export function AppNavigationBar({ selectedRoute, onSelect }: AppNavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const reviewCount = useReviewQueueCount({ enabled: isManager });
  const retakeCount = useOpenRetakeCount({ enabled: !isManager });

  const tabs = [
    { key: 'index', label: t('common.tabs.listings'), icon: Building, isVisible: true },
    {
      key: 'review-queue',
      label: t('common.tabs.review'),
      icon: ClipboardCheck,
      count: reviewCount,
      isVisible: isManager,
    },
    { key: 'retakes', label: t('common.tabs.retakes'), icon: RotateCcw, count: retakeCount, isVisible: !isManager },
    { key: 'history', label: t('common.tabs.history'), icon: History, isVisible: true },
    { key: 'team', label: t('common.tabs.team'), icon: Users, isVisible: isManager },
    { key: 'settings', label: t('common.tabs.settings'), icon: Settings, isVisible: true },
  ];

  return <NavigationBar items={tabs.filter((tab) => tab.isVisible)} selectedKey={selectedRoute} onSelect={onSelect} />;
}
