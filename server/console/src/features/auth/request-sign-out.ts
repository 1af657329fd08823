import { toast } from 'sonner';
import { getErrorMessage } from '../../api/error-messages.ts';
import { signOut } from '../../api/session.ts';

export function requestSignOut(): void {
  signOut().catch((error: unknown) => toast.error(`You’re still signed in. ${getErrorMessage(error)}`));
}
