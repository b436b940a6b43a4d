import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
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
  const storedValue = useSavedPlaceIds()?.has(placeId) ?? false;
  // Displayed from the tap until the write is read back or fails.
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);
  const isSettled = optimisticValue === storedValue || setSaved.failure !== null;
  if (optimisticValue !== null && isSettled) setOptimisticValue(null);
  const isSaved = optimisticValue ?? storedValue;

  function toggleSaved(): void {
    if (setSaved.busy) return;
    tick();
    setOptimisticValue(!isSaved);
    setSaved.run(placeId, !isSaved);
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
