import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWording } from '@/hooks/use-wording';

export function FindFriendsButton({ variant }: { variant?: 'outline' }): ReactNode {
  const { t } = useWording();
  return (
    <Button
      variant={variant}
      icon={UserPlus}
      label={t('friends.find')}
      onPress={() => router.push('/find-friends')}
    />
  );
}

/** `children` are secondary buttons. */
export function NoFriends({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState icon={Users} title={t('friends.empty.title')} body={t('friends.empty.body')}>
      <FindFriendsButton />
      {children}
    </EmptyState>
  );
}
