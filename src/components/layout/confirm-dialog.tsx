import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { useOpenQuestion } from '@/stores/confirm-store';

export function ConfirmDialog(): ReactNode {
  const { t } = useWording();
  const question = useOpenQuestion();
  if (!question) return null;
  const { title, body, action, cancel = t('common.cancel'), danger, answer } = question;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="bg-black/60"
        contentContainerClassName="grow justify-center px-5 py-16">
        <View className="gap-2 rounded-lg border border-border bg-card p-4">
          <Text variant="title">{title}</Text>
          {body ? <Text tone="muted">{body}</Text> : null}
          <Button
            className="mt-3"
            variant={danger ? 'danger' : 'primary'}
            label={action}
            onPress={() => answer(true)}
          />
          <Button variant="outline" label={cancel} onPress={() => answer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}
