import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const LOOKS = {
  info: { glyph: Info, tone: 'muted', fill: 'bg-sunken' },
  ready: { glyph: CircleCheck, tone: 'primary', fill: 'bg-primary-tint' },
  warning: { glyph: TriangleAlert, tone: 'warning', fill: 'bg-warning-tint' },
  danger: { glyph: CircleAlert, tone: 'danger', fill: 'bg-danger-tint' },
} as const;

export interface StatusRowProps {
  status?: keyof typeof LOOKS;
  icon?: Glyph;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

/** Says how things stand, with the way to recover. */
export function StatusRow({
  status = 'info',
  icon,
  title,
  detail,
  action,
}: StatusRowProps): ReactNode {
  const { glyph, tone, fill } = LOOKS[status];
  return (
    <View
      role={status === 'danger' ? 'alert' : 'status'}
      className={cn('flex-row gap-2.5 rounded-lg p-3', fill)}>
      <Icon glyph={icon ?? glyph} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 min-h-11 justify-center py-3 active:opacity-60">
            <Text variant="label" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
