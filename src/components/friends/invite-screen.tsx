import type { PublicUser } from '@varda/core/community/friendship';
import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useFriendActions } from '@/hooks/use-friend-actions';
import { useFriendList, useUserSearch } from '@/hooks/use-friends';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import { getRelationship } from '@/services/friends/relationship';
import { FindFriendsButton } from './no-friends';

function InviteOffer({ inviter }: { inviter: PublicUser }): ReactNode {
  const { t } = useWording();
  const { add } = useFriendActions();
  const { status } = getRelationship(useFriendList().data, inviter.id);

  if (status === 'none' || status === 'incoming') {
    return (
      <EmptyState icon={UserPlus} title={inviter.displayName} body={t('friends.invite.offer')}>
        <Button
          label={t(status === 'none' ? 'friends.sendRequest' : 'friends.accept')}
          busy={add.busy}
          onPress={() => add.run(inviter.id)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={UserCheck}
      title={inviter.displayName}
      body={t(`friends.explanation.${status}`)}>
      <Button label={t('common.done')} onPress={goBack} />
    </EmptyState>
  );
}

function InviteLookup({ code, ownId }: { code: string; ownId: string }): ReactNode {
  const { t } = useWording();
  return (
    <Loaded from={useUserSearch(code)}>
      {({ inviter }) => {
        if (inviter && inviter.id !== ownId) return <InviteOffer inviter={inviter} />;
        const reason = inviter ? 'ownInvite' : 'invalidInvite';
        return (
          <EmptyState
            icon={Link2Off}
            title={t(`friends.${reason}.title`)}
            body={t(`friends.${reason}.body`)}>
            <FindFriendsButton />
          </EmptyState>
        );
      }}
    </Loaded>
  );
}

/** The target of an invite link. */
export function InviteScreen(): ReactNode {
  const { t } = useWording();
  const { code } = useLocalSearchParams<{ code: string }>();
  const user = useUser();
  return (
    <Screen title={t('friends.invite.screenTitle')}>
      {user ? (
        <InviteLookup key={code} code={code} ownId={user.id} />
      ) : (
        <SignInPrompt
          icon={UserPlus}
          title={t('friends.invite.guestTitle')}
          body={t('friends.invite.guestBody')}
        />
      )}
    </Screen>
  );
}
