import { CODE_TTL_MINUTES, codeSchema } from '@varda/core/account/sign-in';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import type { Authentication } from '@/services/account/sign-in.service';
import { SIGN_IN_ERROR_TEXTS } from './error-texts';
import { ResendCodeButton } from './resend-code-button';
import { SignInStep } from './sign-in-step';

interface Props {
  email: string;
  onChangeEmail(): void;
  onAuthenticated(authentication: Authentication): Promise<void>;
}

function isCompleteCode(input: string): boolean {
  return codeSchema.safeParse(input).success;
}

/** Submits automatically once the input holds a complete code, whether typed, pasted or autofilled. */
export function CodeStep({ email, onChangeEmail, onAuthenticated }: Props): ReactNode {
  const { account } = useApp();
  const { t } = useWording();
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const verify = useAction(
    async (code: string) => onAuthenticated(await account.authenticateWithCode(email, code)),
    { inline: true, failures: SIGN_IN_ERROR_TEXTS }
  );

  function submitCode(code: string): void {
    setIsSubmitted(true);
    if (isCompleteCode(code)) verify.run(code);
  }

  function changeInput(text: string): void {
    setInput(text);
    setIsSubmitted(false);
    if (isCompleteCode(text)) submitCode(text);
  }

  const error = isCompleteCode(input) ? verify.failure : t('signIn.errors.incompleteCode');
  return (
    <SignInStep
      title={t('signIn.code.title')}
      body={t('signIn.code.body', { email })}
      footer={
        <Button
          label={t('signIn.code.submit')}
          busy={verify.busy}
          onPress={() => submitCode(input)}
        />
      }>
      <Field
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint', { minutes: CODE_TTL_MINUTES })}
        error={isSubmitted ? error : null}
        value={input}
        onChangeText={changeInput}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="text-center font-strong text-[24px] tracking-[6px]"
      />
      <View className="gap-1">
        <ResendCodeButton email={email} onSent={() => changeInput('')} />
        <Button
          variant="plain"
          tone="primary"
          label={t('signIn.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </SignInStep>
  );
}
