import { ConnectionError, getErrorCode } from './errors.ts';
import type { Schemas } from './types.ts';

const MESSAGE_BY_CODE: Partial<Record<Schemas['ErrorCode'], string>> = {
  account_deactivated: 'Your account was deactivated. Contact another administrator.',
  admin_required: 'The console is for administrators. Managers and Reporters sign in to the Roomtrue app.',
  credentials_invalid: 'Wrong email or password.',
  csv_column_duplicate: 'Two columns have the same heading. Remove or rename one of them.',
  csv_empty: 'This file has no people in it. Add one row for each person below the headings.',
  csv_encoding_invalid: 'This file isn’t CSV UTF-8. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
  csv_header_missing: 'This file needs a row of headings with at least “Name” and “Email”.',
  csv_too_many_rows: 'This file has more than 500 people. Split it into smaller files.',
  current_password_incorrect: 'That isn’t your current password.',
  email_taken: 'Another account already uses this email.',
  forbidden: 'You don’t have access to this.',
  import_rows_invalid: 'Some rows are no longer valid, so nobody was imported. Choose the file again to see which.',
  invalid_request: 'The server didn’t accept this. Check it and try again.',
  last_administrator: 'Your organization needs at least one administrator.',
  not_found: 'Something here no longer exists. Reload the page and try again.',
  password_unchanged: 'Choose a password that differs from your current one.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  refresh_token_invalid: 'Your session ended. Sign in again to continue.',
  request_too_large: 'This is too large for the server to accept.',
  reset_code_invalid: 'That code is wrong or has expired.',
  setup_link_invalid: 'This set-up link was already used or has expired. Ask for a new one.',
  subscription_not_resumable: 'Only your system administrator can resume this subscription.',
  temporary_password_expired: 'Your temporary password has expired. Use “Forgot password?” to choose a new one.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return 'Can’t reach the server. Check your connection and try again.';

  const code = getErrorCode(error);
  return (code && MESSAGE_BY_CODE[code]) ?? 'Something went wrong. Try again.';
}
