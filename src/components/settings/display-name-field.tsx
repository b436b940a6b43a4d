import type { ReactNode } from 'react';
import { FormField } from '@/components/ui/field';
import type { DisplayNameForm } from '@/hooks/use-display-name-form';
import { useWording } from '@/hooks/use-wording';

export function DisplayNameField({ form }: { form: DisplayNameForm }): ReactNode {
  const { t } = useWording();
  return (
    <FormField
      control={form.control}
      name="displayName"
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
    />
  );
}
