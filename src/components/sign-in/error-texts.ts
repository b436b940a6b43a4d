import type { FailureTexts } from '@/lib/failure-text';

export const SIGN_IN_ERROR_TEXTS: FailureTexts = {
  mail_failed: 'signIn.errors.mailFailed',
  too_many_requests: 'signIn.errors.tooManyRequests',
  invalid_code: 'signIn.errors.invalidCode',
  too_many_attempts: 'signIn.errors.tooManyAttempts',
  invalid_id_token: 'signIn.errors.invalidIdToken',
  email_code_required: 'signIn.errors.emailCodeRequired',
};
