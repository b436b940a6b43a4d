import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import { useWording } from '@/hooks/use-wording';

export function AddressCard({ address }: { address: string }): ReactNode {
  const { t } = useWording();
  const copyAddress = useCopyText(address);

  return (
    <View className="gap-2 rounded-lg border border-border bg-card p-3">
      <Text variant="small" tone="muted">
        {t('imports.address.intro')}
      </Text>
      <Text variant="label" selectable>
        {address}
      </Text>
      <Button
        variant="outline"
        icon={Copy}
        label={t('imports.address.copy')}
        onPress={copyAddress.run}
        className="mt-1"
      />
    </View>
  );
}
