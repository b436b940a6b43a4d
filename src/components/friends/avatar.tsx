import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { getInitials } from '@/lib/initials';

/** A user's initials, in the size of an icon tile. Screen readers skip it. */
export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden className="size-10 items-center justify-center rounded-full bg-sunken">
      <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
