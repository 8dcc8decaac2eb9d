import { t } from 'i18next';

import { type ApiErrorCode, getErrorCode } from './ApiError';

export function getErrorCodeMessage(code: ApiErrorCode): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}

/** Returns the text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
