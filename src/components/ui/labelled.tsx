import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Labelling & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error || hint ? (
        <Text variant="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
