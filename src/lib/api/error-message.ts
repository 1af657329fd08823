import { i18n } from '@/lib/i18n';
import { errors } from '@/lib/i18n/locales/en/errors';
import { ApiError, isConnectionError } from './api-error';

function isTranslatedCode(code: string | undefined): code is keyof typeof errors.codes {
  return code !== undefined && Object.hasOwn(errors.codes, code);
}

export function getProblemMessage(code: string | undefined): string {
  return isTranslatedCode(code) ? i18n.t(`errors.codes.${code}`) : i18n.t('errors.unknown');
}

/** Returns the text that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) {
    return i18n.t('errors.unreachable');
  }
  return getProblemMessage(error instanceof ApiError ? error.code : undefined);
}
