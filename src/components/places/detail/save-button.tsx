import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useSavedPlaceIds } from '@/hooks/use-saved-places';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useWording } from '@/hooks/use-wording';
import { tick } from '@/lib/touch-feedback';

export function SaveButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useWording();
  const { places } = useApp();
  const requireSignIn = useSignInGate();
  const setSaved = useAction(places.setSaved);
  const isSaved = useSavedPlaceIds()?.has(placeId) ?? false;

  function toggleSaved(): void {
    tick();
    requireSignIn(() => setSaved.run(placeId, !isSaved));
  }

  return (
    <IconButton
      icon={Heart}
      filledIcon={isSaved}
      tone={isSaved ? 'primary' : 'foreground'}
      label={t(isSaved ? 'places.unsave' : 'places.save')}
      onPress={toggleSaved}
    />
  );
}
