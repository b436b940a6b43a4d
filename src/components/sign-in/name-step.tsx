import type { ReactNode } from 'react';
import { DisplayNameField } from '@/components/settings/display-name-field';
import { Button } from '@/components/ui/button';
import { useDisplayNameForm } from '@/hooks/use-display-name-form';
import { useWording } from '@/hooks/use-wording';
import { SignInStep } from './sign-in-step';

interface Props {
  suggestedName?: string;
  onSubmit(displayName: string): Promise<void>;
}

export function NameStep({ suggestedName = '', onSubmit }: Props): ReactNode {
  const { t } = useWording();
  const form = useDisplayNameForm(suggestedName, onSubmit);
  return (
    <SignInStep
      title={t('signIn.name.title')}
      body={t('signIn.name.body')}
      footer={<Button label={t('common.done')} busy={form.isSaving} onPress={form.submit} />}>
      <DisplayNameField form={form} />
    </SignInStep>
  );
}
