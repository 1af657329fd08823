import { showToast } from '@/design';
import { getErrorMessage } from '@/lib/api';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'critical');
}
