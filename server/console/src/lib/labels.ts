import type { Schemas } from '../api/types.ts';
import { formatCount } from './format.ts';

export const ROLE_LABELS: Record<Schemas['UserRole'], string> = {
  admin: 'Administrator',
  manager: 'Manager',
  reporter: 'Reporter',
};

export const LOCALE_LABELS: Record<Schemas['Locale'], string> = { en: 'English', es: 'Spanish' };

export const SUBSCRIPTION_LABELS: Record<Schemas['SubscriptionStatus'], string> = {
  active: 'Active',
  past_due: 'Past due',
  canceled: 'Canceled',
};

export const SCOPE_LABELS = { all_listings: 'All listings', chosen_listings: 'Chosen listings' };

export function formatScope(scopeAll: boolean, listingCount: number): string {
  if (scopeAll) return SCOPE_LABELS.all_listings;
  return listingCount === 0 ? 'No listings' : formatCount(listingCount, 'listing');
}
