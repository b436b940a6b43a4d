import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEmergencyCall } from '@/hooks/use-emergency-call';
import { useWording } from '@/hooks/use-wording';

export function EmergencyCallButton(): ReactNode {
  const { t } = useWording();
  const callEmergency = useEmergencyCall();

  return (
    <View className="gap-1.5">
      <Pressable
        role="button"
        onPress={() => callEmergency()}
        className="min-h-24 flex-row items-center gap-4 rounded-lg bg-danger px-5 py-3 active:opacity-70">
        <Icon glyph={Phone} tone="on-color" size={32} filled />
        <View className="flex-1">
          <Text variant="display" tone="on-color">
            {t('safety.call.action')}
          </Text>
          <Text variant="small" tone="on-color">
            {t('safety.call.services')}
          </Text>
        </View>
      </Pressable>
      <Text variant="small" tone="muted">
        {t('safety.call.needsSignal')}
      </Text>
    </View>
  );
}
