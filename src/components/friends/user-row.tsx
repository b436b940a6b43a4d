import type { PublicUser } from '@varda/core/community/friendship';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useFriendActions } from '@/hooks/use-friend-actions';
import { useRelationship } from '@/hooks/use-friends';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';
import type { Relationship } from '@/services/friends/relationship';
import { Avatar } from './avatar';

function AddButton({ user }: { user: PublicUser }): ReactNode {
  const { t } = useWording();
  const { add } = useFriendActions();
  return (
    <IconButton
      variant="outline"
      tone="primary"
      icon={UserPlus}
      label={t('friends.labels.add', { name: user.displayName })}
      className="size-11"
      busy={add.busy}
      onPress={() => add.run(user.id)}
    />
  );
}

function ResponseButtons({
  name,
  friendshipId,
}: {
  name: string;
  friendshipId: string;
}): ReactNode {
  const { t } = useWording();
  const { accept, decline } = useFriendActions();
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="outline"
        icon={X}
        label={t('friends.labels.decline', { name })}
        className="size-11"
        busy={decline.busy}
        disabled={accept.busy}
        onPress={() => decline.run(friendshipId)}
      />
      <IconButton
        variant="primary"
        icon={Check}
        label={t('friends.labels.accept', { name })}
        className="size-11"
        busy={accept.busy}
        disabled={decline.busy}
        onPress={() => accept.run(friendshipId)}
      />
    </View>
  );
}

function renderButtons(user: PublicUser, relationship: Relationship): ReactNode {
  if (relationship.status === 'none') return <AddButton user={user} />;
  if (relationship.status !== 'incoming') return null;
  return <ResponseButtons name={user.displayName} friendshipId={relationship.friendshipId} />;
}

interface Props {
  user: PublicUser;
  /** Defaults to the relationship. */
  detail?: string;
  onPress(user: PublicUser): void;
}

export function UserRow({ user, detail, onPress }: Props): ReactNode {
  const { t } = useWording();
  const relationship = useRelationship(user.id);
  const { status } = relationship;
  return (
    <Row
      testID="user-row"
      leading={<Avatar name={user.displayName} />}
      title={formatUserName(user, t)}
      detail={detail ?? (status === 'none' ? undefined : t(`friends.status.${status}`))}
      trailing={renderButtons(user, relationship)}
      onPress={() => {
        Keyboard.dismiss();
        onPress(user);
      }}
    />
  );
}
