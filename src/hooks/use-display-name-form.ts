import { displayNameSchema } from '@varda/core/account/profile';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from './use-action';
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

export function useDisplayNameForm(
  initialName: string,
  saveName: (displayName: string) => Promise<void>
): DisplayNameForm {
  const { control, formState, handleSubmit, reset } = useCheckedForm(formSchema, {
    displayName: initialName,
  });
  const save = useAction(saveName);
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: save.busy,
    submit: handleSubmit(({ displayName }) => save.run(displayName)),
    reset: () => reset({ displayName: initialName }),
  };
}
