import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { MAX_COMMENT_LENGTH, type RatingInput } from '@varda/core/ratings/rating';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';
import { StarInput } from './stars';

const VERDICTS = ['poor', 'fair', 'good', 'veryGood', 'outstanding'] as const;

interface Props {
  place: Place;
  form: UseFormReturn<RatingInput>;
  canDelete: boolean;
  open: boolean;
  onClose(): void;
}

export function RatingSheet({ place, form, canDelete, open, onClose }: Props): ReactNode {
  const { t, language } = useWording();
  const { ratings } = useApp();
  const online = useOnline();
  const { control, handleSubmit } = form;
  const { dirtyFields } = useFormState({ control });
  const comment = useWatch({ control, name: 'comment' });

  function closeWithToast(text: string): void {
    Keyboard.dismiss();
    onClose();
    showToast(text);
  }

  const save = useAction(async (input: RatingInput) => {
    await ratings.saveRating(place.id, input);
    closeWithToast(t(online ? 'ratings.saved' : 'ratings.savedOffline'));
  });
  const remove = useAction(async () => {
    const question = { title: t('ratings.delete.title'), action: t('common.delete'), danger: true };
    if (!(await confirm(question))) return;
    await ratings.deleteRating(place.id);
    closeWithToast(t('ratings.delete.done'));
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={inLanguage(place.name, language)}
      unsaved={open && dirtyFields.comment}
      footer={
        <Button
          label={t('ratings.form.save')}
          busy={save.busy}
          onPress={handleSubmit((input) => save.run(input))}
        />
      }>
      <Controller
        control={control}
        name="stars"
        render={({ field: { value, onChange } }) => (
          <View>
            <StarInput value={value} onChange={onChange} />
            <Text variant="label" className="text-center">
              {t(`ratings.verdict.${VERDICTS[value - 1]}`)}
            </Text>
          </View>
        )}
      />
      <FormField
        multiline
        control={control}
        name="comment"
        label={t('ratings.form.comment')}
        placeholder={t('ratings.form.placeholder')}
        hint={`${comment.trim().length} / ${MAX_COMMENT_LENGTH}`}
        className="max-h-40"
      />
      <Controller
        control={control}
        name="recommend"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon={ThumbsUp}
            title={t('ratings.form.recommend')}
            detail={t('ratings.form.recommendDetail')}
            on={value}
            onChange={onChange}
          />
        )}
      />
      <Text variant="small" tone="muted">
        {t('ratings.form.visibility')}
      </Text>
      {canDelete && (
        <Button
          variant="plain"
          tone="danger"
          label={t('ratings.delete.action')}
          onPress={remove.run}
        />
      )}
    </Sheet>
  );
}
