import { codeRequestSchema } from '@varda/core/account/sign-in';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import type { Authentication } from '@/services/account/sign-in.service';
import { SIGN_IN_ERROR_TEXTS } from './error-texts';
import { SignInStep } from './sign-in-step';
import { SocialButtons } from './social-buttons';

interface Props {
  initialEmail: string;
  onCodeSent(email: string): void;
  onAuthenticated(authentication: Authentication): Promise<void>;
}

export function EmailStep({ initialEmail, onCodeSent, onAuthenticated }: Props): ReactNode {
  const { account, session } = useApp();
  const { t } = useWording();
  const isOnline = useOnline();
  const isExpired = useStore(session.state, (state) => state.expired);
  const { control, handleSubmit } = useCheckedForm(codeRequestSchema, { email: initialEmail });
  const requestCode = useAction(
    async (email: string) => {
      await account.requestCode(email);
      onCodeSent(email);
    },
    { inline: true, failures: SIGN_IN_ERROR_TEXTS }
  );
  const submit = handleSubmit(({ email }) => requestCode.run(email));

  return (
    <SignInStep
      title={t(isExpired ? 'signIn.expired.title' : 'signIn.title')}
      body={t(isExpired ? 'signIn.expired.body' : 'signIn.benefits')}
      footer={<Button label={t('signIn.sendCode')} busy={requestCode.busy} onPress={submit} />}>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={requestCode.failure}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {isOnline ? (
        <SocialButtons onAuthenticated={onAuthenticated} />
      ) : (
        <StatusRow
          icon={WifiOff}
          title={t('common.needsConnection')}
          detail={t('signIn.offline')}
        />
      )}
      <Button
        variant="plain"
        tone="primary"
        label={t('signIn.privacy')}
        onPress={() => router.push('/privacy')}
      />
    </SignInStep>
  );
}
