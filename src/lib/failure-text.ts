import type { TextKey } from '@/i18n/translate';
import { ApiError, NoConnection } from '@/services/api/api-client';

/** Texts for the error codes that one action expects. */
export type FailureTexts = Partial<Record<string, TextKey>>;

const BY_STATUS: Partial<Record<number, TextKey>> = {
  401: 'common.failure.signedOut',
  404: 'common.failure.gone',
  429: 'common.failure.tooMany',
};

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function failureText(error: unknown, byCode: FailureTexts = {}): TextKey {
  if (error instanceof NoConnection) return 'common.needsConnection';
  const known = error instanceof ApiError && (byCode[error.code] ?? BY_STATUS[error.status]);
  return known || 'common.failure.general';
}
