import { shareFormSchema, type ShareForm } from '@varda/core/community/share';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FindFriendsButton } from '@/components/friends/no-friends';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useFriendList } from '@/hooks/use-friends';
import { useWording } from '@/hooks/use-wording';
import type { FailureTexts } from '@/lib/failure-text';
import { showToast } from '@/stores/toast-store';
import { FriendPicker } from './friend-picker';

const failures: FailureTexts = { not_friend: 'feed.share.notFriend' };

interface Props {
  place: Place;
  open: boolean;
  onClose(): void;
}

export function ShareSheet({ place, open, onClose }: Props): ReactNode {
  const { t, language } = useWording();
  const { feed } = useApp();
  const friendList = useFriendList({ enabled: open });
  const friends = friendList.data?.friends ?? [];
  const form = useCheckedForm(shareFormSchema, { toUserId: '', note: '' });
  const recipient = useController({ control: form.control, name: 'toUserId' });
  const onlyFriendId = friends.length === 1 ? friends[0].id : null;

  useEffect(() => {
    if (open && onlyFriendId) form.setValue('toUserId', onlyFriendId);
  }, [form, open, onlyFriendId]);

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
    form.reset();
  }

  async function sendShare({ toUserId, note }: ShareForm): Promise<void> {
    const friend = friends.find(({ id }) => id === toUserId);
    if (!friend) return form.setError('toUserId', { type: 'required' });
    const outcome = await feed.shareWithFriend(place, friend, note);
    closeSheet();
    showToast(t(`feed.share.${outcome}`, { name: friend.displayName }));
  }

  const send = useAction(() => form.handleSubmit(sendShare)(), { failures });
  const shareExternally = useAction(() =>
    feed.shareExternally(place, form.getValues('note') ?? '')
  );

  return (
    <Sheet
      open={open}
      onClose={closeSheet}
      title={t('feed.share.title', { place: inLanguage(place.name, language) })}
      unsaved={form.formState.dirtyFields.note}
      footer={
        <>
          {friends.length > 0 && (
            <Button icon={Send} label={t('feed.share.send')} busy={send.busy} onPress={send.run} />
          )}
          {friendList.data && friends.length === 0 && <FindFriendsButton />}
          <Button
            variant="outline"
            icon={Share}
            label={t('feed.share.external')}
            onPress={shareExternally.run}
          />
        </>
      }>
      {friends.length === 0 ? (
        <Loaded from={friendList}>
          {() => <Text tone="muted">{t('feed.share.noFriends')}</Text>}
        </Loaded>
      ) : (
        <>
          <FriendPicker
            friends={friends}
            selectedId={recipient.field.value}
            error={recipient.fieldState.error && t('feed.share.chooseFriend')}
            onChange={recipient.field.onChange}
          />
          <FormField control={form.control} name="note" multiline label={t('feed.share.note')} />
        </>
      )}
    </Sheet>
  );
}
