import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import type { SessionState } from '@/services/account/session.service';
import type { Authentication } from '@/services/account/sign-in.service';
import { confirm } from '@/stores/confirm-store';
import { clearPendingAction, runPendingAction } from '@/stores/sign-in-store';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';

type Step = { type: 'email' | 'code'; email: string } | { type: 'name'; suggestedName?: string };

function getInitialStep({ user, expired }: SessionState): Step {
  if (user && !expired && !user.displayName) return { type: 'name' };
  return { type: 'email', email: user?.email ?? '' };
}

export function SignInScreen(): ReactNode {
  const { account, session } = useApp();
  const { t } = useWording();
  const navigation = useNavigation();
  const [step, setStep] = useState(() => getInitialStep(session.state.getState()));
  useEffect(() => clearPendingAction, []);

  function returnToCaller(): void {
    // The user may have left this screen while the request was in flight.
    if (!navigation.isFocused()) return;
    goBack();
    runPendingAction();
  }

  async function confirmAccountSwitch(): Promise<boolean> {
    const email = session.state.getState().user?.email ?? '';
    const warnings = await account.getSignOutWarnings();
    return confirm({
      title: t('signIn.switch.title'),
      body: [t('signIn.switch.body', { email }), ...warnings].join('\n\n'),
      action: t('signIn.switch.action'),
      danger: warnings.length > 0,
    });
  }

  async function startSession(authentication: Authentication): Promise<void> {
    if (account.isAccountSwitch(authentication) && !(await confirmAccountSwitch())) {
      setStep(getInitialStep(session.state.getState()));
      return;
    }
    await account.startSession(authentication);
    if (session.state.getState().user?.displayName) returnToCaller();
    else setStep({ type: 'name', suggestedName: authentication.suggestedName });
  }

  switch (step.type) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ type: 'code', email })}
          onAuthenticated={startSession}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ type: 'email', email: step.email })}
          onAuthenticated={startSession}
        />
      );
    case 'name':
      return <NameStep suggestedName={step.suggestedName} onSaved={returnToCaller} />;
  }
}
