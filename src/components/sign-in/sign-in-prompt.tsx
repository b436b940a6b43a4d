import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Glyph } from '@/components/ui/icon';
import { useWording } from '@/hooks/use-wording';
import { openSignIn } from '@/stores/sign-in-store';

interface Props {
  icon?: Glyph;
  title: string;
  body?: string;
}

/** The empty state that a guest sees instead of content that requires an account. */
export function SignInPrompt({ icon = UserRound, title, body }: Props): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState icon={icon} title={title} body={body}>
      <Button label={t('common.signIn')} onPress={() => openSignIn()} />
    </EmptyState>
  );
}
