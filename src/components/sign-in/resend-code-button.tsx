import { SECOND_MS } from '@varda/core/clock';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { useWording } from '@/hooks/use-wording';
import { showToast } from '@/stores/toast-store';
import { SIGN_IN_ERROR_TEXTS } from './error-texts';

/** A new code invalidates the previous one, which may still be in transit. */
const COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { account, clock } = useApp();
  const { t } = useWording();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const resend = useAction(
    async () => {
      await account.requestCode(email);
      setSentAt(clock.now());
      showToast(t('signIn.code.resent'));
      onSent();
    },
    { failures: SIGN_IN_ERROR_TEXTS }
  );

  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - sentAt.getTime()) / SECOND_MS));
  const remainingSeconds = COOLDOWN_SECONDS - elapsedSeconds;
  const isCoolingDown = remainingSeconds > 0;
  return (
    <Button
      variant="outline"
      label={t(isCoolingDown ? 'signIn.code.resendIn' : 'signIn.code.resend', {
        seconds: remainingSeconds,
      })}
      disabled={isCoolingDown}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
}
