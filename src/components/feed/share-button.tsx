import type { Place } from '@varda/core/places/place';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useWording } from '@/hooks/use-wording';
import { ShareSheet } from './share-sheet';

export function ShareButton({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const requireSignIn = useSignInGate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('feed.share.action')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <ShareSheet place={place} open={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
