import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface Props {
  icon: Glyph;
  title: string;
  body?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-10">
      <View className="mb-2 size-16 items-center justify-center rounded-lg bg-sunken">
        <Icon glyph={icon} tone="muted" size={28} />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="muted" className="text-center">
          {body}
        </Text>
      ) : null}
      {children && <View className="gap-2 self-stretch pt-4">{children}</View>}
    </View>
  );
}
