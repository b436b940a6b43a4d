import type { PublicUser } from '@varda/core/community/friendship';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowContent } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Action } from '@/hooks/use-action';
import { useFriendActions } from '@/hooks/use-friend-actions';
import { useRelationship } from '@/hooks/use-friends';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';

function ActionRow<Args extends unknown[]>({
  action,
  args,
  ...content
}: RowContent & { action: Action<Args>; args: NoInfer<Args> }): ReactNode {
  return (
    <Row
      {...content}
      chevron={false}
      trailing={action.busy && <Spinner />}
      onPress={() => action.run(...args)}
    />
  );
}

interface ActionsProps extends Pick<Props, 'onShowLocation'> {
  user: PublicUser;
  onSuccess(): void;
}

function UserActions({ user, onSuccess, onShowLocation }: ActionsProps): ReactNode {
  const { t } = useWording();
  const relationship = useRelationship(user.id);
  const { status } = relationship;
  const { add, accept, decline, cancel, remove, block, unblock } = useFriendActions(onSuccess);

  return (
    <View>
      <Text tone="muted" className="pb-2">
        {t(`friends.explanation.${status}`)}
      </Text>
      {onShowLocation && (
        <Row icon={MapPin} title={t('locationSharing.showOnMap')} onPress={onShowLocation} />
      )}
      {status === 'none' && (
        <ActionRow icon={UserPlus} title={t('friends.sendRequest')} action={add} args={[user.id]} />
      )}
      {status === 'incoming' && (
        <>
          <ActionRow
            icon={Check}
            title={t('friends.accept')}
            action={accept}
            args={[relationship.friendshipId]}
          />
          <ActionRow
            icon={X}
            title={t('friends.decline')}
            action={decline}
            args={[relationship.friendshipId]}
          />
        </>
      )}
      {status === 'outgoing' && (
        <ActionRow
          icon={X}
          title={t('friends.cancelRequest')}
          action={cancel}
          args={[relationship.friendshipId]}
        />
      )}
      {status === 'friend' && (
        <ActionRow
          icon={UserMinus}
          title={t('friends.remove.action')}
          action={remove}
          args={[user, relationship.friendshipId]}
        />
      )}
      {status === 'blocked' ? (
        <ActionRow icon={Check} title={t('friends.unblock')} action={unblock} args={[user.id]} />
      ) : (
        <ActionRow
          icon={Ban}
          tone="danger"
          title={t('friends.block.action')}
          action={block}
          args={[user]}
        />
      )}
    </View>
  );
}

interface Props {
  /** Null closes the sheet. */
  user: PublicUser | null;
  onClose(): void;
  /** If set, the sheet offers to show the user on the map. */
  onShowLocation?(): void;
}

/** The friendship and block actions for another user. */
export function UserSheet({ user, onClose, onShowLocation }: Props): ReactNode {
  const { t } = useWording();
  // Keeps the content during the closing animation.
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  if (!lastUser) return null;

  const displayName = formatUserName(lastUser, t);
  return (
    <Sheet open={user !== null} onClose={onClose} title={displayName}>
      <UserActions
        user={{ id: lastUser.id, displayName }}
        onSuccess={onClose}
        onShowLocation={onShowLocation}
      />
    </Sheet>
  );
}
