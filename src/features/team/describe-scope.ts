import type { TFunction } from 'i18next';
import type { Schemas } from '@/lib/api';

export function describeScope(t: TFunction, user: Pick<Schemas['User'], 'scopeAll' | 'listingCount'>): string {
  return user.scopeAll ? t('team.scope.all') : t('team.scope.count', { count: user.listingCount });
}
