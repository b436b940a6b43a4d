import { formatInviteCode } from '@varda/core/community/invite-code';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCopyText } from '@/hooks/use-copy-text';
import { useWording } from '@/hooks/use-wording';

export function InviteSection({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useWording();
  const { friends } = useApp();
  const formattedCode = formatInviteCode(inviteCode);
  const shareInvite = useAction(() => friends.shareInvite(inviteCode));
  const copyCode = useCopyText(formattedCode);

  return (
    <Section title={t('friends.invite.title')}>
      <View className="gap-3">
        <Text tone="muted">{t('friends.invite.body')}</Text>
        <View className="flex-row items-center rounded-lg border border-border bg-card py-2 pr-1 pl-3">
          <View className="flex-1">
            <Text variant="small" tone="muted">
              {t('friends.invite.code')}
            </Text>
            <Text
              selectable
              testID="invite-code"
              variant="strong"
              className="text-2xl tracking-wider">
              {formattedCode}
            </Text>
          </View>
          <IconButton icon={Copy} label={t('friends.invite.copy')} onPress={copyCode.run} />
        </View>
        <Button icon={Send} label={t('friends.invite.send')} onPress={shareInvite.run} />
        <Text variant="small" tone="muted">
          {t('friends.invite.privacy')}
        </Text>
      </View>
    </Section>
  );
}
