import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface Props {
  title: string;
  /** A muted line below the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: Props): ReactNode {
  return (
    <View className="gap-1 pt-2">
      <Text variant="heading">{title}</Text>
      <View>{children}</View>
      {note ? (
        <Text variant="small" tone="muted" className="pt-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
