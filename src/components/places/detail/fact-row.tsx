import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface Props {
  icon?: Glyph;
  label: string;
  value: string;
}

export function FactRow({ icon, label, value }: Props): ReactNode {
  return (
    <View accessible className="flex-row gap-2.5 border-b border-border py-3">
      {icon && <Icon glyph={icon} tone="muted" />}
      <Text variant="small" tone="muted" className={value === '' ? 'flex-1' : 'max-w-[45%]'}>
        {label}
      </Text>
      {value !== '' && (
        <Text variant="small" className="flex-1 text-right">
          {value}
        </Text>
      )}
    </View>
  );
}
