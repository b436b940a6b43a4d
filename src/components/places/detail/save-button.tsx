import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { useIsPlaceSaved } from '@/hooks/use-saved-places';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useWording } from '@/hooks/use-wording';
import { tick } from '@/lib/touch-feedback';

export function SaveButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useWording();
  const requireSignIn = useSignInGate();
  const [isSaved, setIsSaved] = useIsPlaceSaved(placeId);

  function toggleSaved(): void {
    tick();
    setIsSaved(!isSaved);
  }

  return (
    <IconButton
      icon={Heart}
      filledIcon={isSaved}
      tone={isSaved ? 'primary' : 'foreground'}
      label={t(isSaved ? 'places.unsave' : 'places.save')}
      onPress={() => requireSignIn(toggleSaved)}
    />
  );
}
