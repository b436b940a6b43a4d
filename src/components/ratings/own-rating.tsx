import type { Place } from '@varda/core/places/place';
import { ratingInputSchema } from '@varda/core/ratings/rating';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useOwnRating } from '@/hooks/use-ratings';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { RatingRow } from './rating-row';
import { RatingSheet } from './rating-sheet';
import { StarInput } from './stars';

/** The user's rating with its edit button, or the stars that start a new rating. */
export function OwnRating({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const { ratings, sync } = useApp();
  const user = useUser();
  const requireSignIn = useSignInGate();
  const { data: rating } = useOwnRating(place.id);
  const form = useCheckedForm(ratingInputSchema, { stars: 1, comment: '', recommend: false });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = useAction(async (stars: number) => {
    // Before the first pull, an empty form would overwrite a comment written on another device.
    if (sync.state.getState().syncedAt === null) await sync.flush();
    const { comment = '', recommend = false } = (await ratings.findOwnRating(place.id)) ?? {};
    form.reset({ stars, comment, recommend });
    setIsSheetOpen(true);
  });

  return (
    <>
      {rating && user ? (
        <RatingRow
          rating={rating}
          authorName={user.displayName}
          title={t('ratings.own')}
          action={
            <IconButton
              icon={Pencil}
              label={t('ratings.edit')}
              onPress={() => openSheet.run(rating.stars)}
            />
          }
        />
      ) : (
        <View className="my-2 rounded-lg border border-border bg-card px-3 pt-3 pb-1">
          <Text variant="label" className="text-center">
            {t(place.ratingCount > 0 ? 'ratings.prompt' : 'ratings.promptFirst')}
          </Text>
          <StarInput
            value={openSheet.pendingArgs?.[0] ?? 0}
            onChange={(stars) => requireSignIn(() => openSheet.run(stars))}
          />
        </View>
      )}
      <RatingSheet
        place={place}
        form={form}
        canDelete={Boolean(rating)}
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
