import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/friends/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

interface Props {
  open: boolean;
  onClose(): void;
  selectedId?: string | null;
  onSelect(contactUserId: string): void;
}

export function ContactSheet({ open, onClose, selectedId, onSelect }: Props): ReactNode {
  const { t } = useWording();
  const contacts = useStore(useApp().tracking.state, (state) => state.contacts);

  function selectContact(contactUserId: string): void {
    onClose();
    onSelect(contactUserId);
  }

  function openFindFriends(): void {
    onClose();
    router.push('/find-friends');
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('trackingForm.contact.label')}>
      <Text tone="muted">{t('trackingForm.contact.explanation')}</Text>
      <View>
        {contacts.map(({ id, displayName }) => (
          <Row
            key={id}
            leading={<Avatar name={displayName} />}
            trailing={id === selectedId && <Icon glyph={Check} tone="primary" />}
            tone={id === selectedId ? 'primary' : undefined}
            title={displayName}
            chevron={false}
            onPress={() => selectContact(id)}
          />
        ))}
      </View>
      <Button
        variant="outline"
        icon={UserPlus}
        label={t('trackingForm.contact.findFriends')}
        onPress={openFindFriends}
      />
    </Sheet>
  );
}
