import type { TextKey } from '@/i18n/translate';
import { ApiError, GatewayError, NoConnection } from '@/services/api/api-client';

/** Texts by error code. The text of `server_error` also covers every unexpected error. */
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
  const isOffline = error instanceof NoConnection && !(error instanceof GatewayError);
  if (isOffline) return 'common.needsConnection';
  const known = error instanceof ApiError && (byCode[error.code] ?? BY_STATUS[error.status]);
  return known || byCode.server_error || 'common.failure.general';
}
