import { displayNameSchema } from '@varda/core/account/profile';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useCheckedForm } from './use-checked-form';

const formSchema = z.object({ displayName: displayNameSchema });
type FormValues = z.infer<typeof formSchema>;

export interface DisplayNameForm {
  control: Control<FormValues>;
  isDirty: boolean;
  isSaving: boolean;
  submit(): void;
  reset(): void;
}

export function useDisplayNameForm(initialName: string, onSaved: () => void): DisplayNameForm {
  const { account } = useApp();
  const { control, formState, handleSubmit, reset } = useCheckedForm(formSchema, {
    displayName: initialName,
  });
  const save = useAction(async (values: FormValues) => {
    await account.updateProfile(values);
    onSaved();
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: save.busy,
    submit: handleSubmit((values) => save.run(values)),
    reset: () => reset({ displayName: initialName }),
  };
}
