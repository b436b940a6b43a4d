import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/hooks/use-app';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import type { Authentication } from '@/services/account/sign-in.service';
import { confirm } from '@/stores/confirm-store';
import { clearPendingAction, runPendingAction } from '@/stores/sign-in-store';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';

type Step =
  { type: 'email' | 'code'; email: string } | { type: 'name'; authentication: Authentication };

export function SignInScreen(): ReactNode {
  const { account } = useApp();
  const { t } = useWording();
  const navigation = useNavigation();
  const currentEmail = useUser()?.email ?? '';
  const [step, setStep] = useState<Step>({ type: 'email', email: currentEmail });
  useEffect(() => clearPendingAction, []);

  async function confirmAccountSwitch(): Promise<boolean> {
    const warnings = await account.getSignOutWarnings();
    return confirm({
      title: t('signIn.switch.title'),
      body: [t('signIn.switch.body', { email: currentEmail }), ...warnings].join('\n\n'),
      action: t('signIn.switch.action'),
      danger: warnings.length > 0,
    });
  }

  async function completeSignIn(
    authentication: Authentication,
    displayName?: string
  ): Promise<void> {
    if (account.isAccountSwitch(authentication) && !(await confirmAccountSwitch())) {
      setStep({ type: 'email', email: currentEmail });
      return;
    }
    await account.startSession(authentication);
    if (displayName) await account.updateProfile({ displayName });

    // The user may have left this screen while the request was in flight.
    if (!navigation.isFocused()) return;
    goBack();
    runPendingAction();
  }

  // A new user's session starts only after the name step, so every active user has a display name.
  async function handleAuthentication(authentication: Authentication): Promise<void> {
    if (authentication.user.displayName) await completeSignIn(authentication);
    else setStep({ type: 'name', authentication });
  }

  switch (step.type) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ type: 'code', email })}
          onAuthenticated={handleAuthentication}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ type: 'email', email: step.email })}
          onAuthenticated={handleAuthentication}
        />
      );
    case 'name':
      return (
        <NameStep
          suggestedName={step.authentication.suggestedName}
          onSubmit={(displayName) => completeSignIn(step.authentication, displayName)}
        />
      );
  }
}
