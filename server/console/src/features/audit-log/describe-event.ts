import type { Schemas } from '../../api/types.ts';
import { ROLE_LABELS, SCOPE_LABELS, SUBSCRIPTION_LABELS } from '../../lib/labels.ts';

const VALUE_LABELS: Record<Schemas['AuditValue'], string> = { ...ROLE_LABELS, ...SCOPE_LABELS, ...SUBSCRIPTION_LABELS };

export function describeEvent(event: Schemas['AuditEvent']): string {
  const userName = event.targetUser?.displayName;
  const listingName = event.listing?.name;
  const previousValue = event.previousValue && VALUE_LABELS[event.previousValue];
  const newValue = event.newValue && VALUE_LABELS[event.newValue];

  const descriptionByAction: Record<Schemas['AuditAction'], string> = {
    organization_created: 'Created the organization',
    organization_renamed: 'Renamed the organization',
    subscription_changed: `Changed the subscription from ${previousValue} to ${newValue}`,
    user_created: `Added ${userName} as ${newValue}`,
    user_renamed: `Changed the name of ${userName}`,
    email_changed: `Changed the email of ${userName}`,
    user_deactivated: `Deactivated ${userName}`,
    user_reactivated: `Reactivated ${userName}`,
    password_changed: 'Changed their password',
    password_reset: 'Reset their password with an emailed code',
    temporary_password_issued: `Issued a temporary password for ${userName}`,
    deletion_requested: 'Requested deletion of their personal data',
    deletion_completed: 'Completed a deletion request',
    role_changed: `Changed the role of ${userName} from ${previousValue} to ${newValue}`,
    scope_changed: `Changed the access of ${userName} from ${previousValue} to ${newValue}`,
    listing_access_granted: `Gave ${userName} access to ${listingName}`,
    listing_access_revoked: `Removed ${userName} from ${listingName}`,
    report_shared: `Shared a report link for ${listingName}`,
    report_share_revoked: `Revoked a report link for ${listingName}`,
    history_exported: 'Exported the history',
  };
  return descriptionByAction[event.action];
}
