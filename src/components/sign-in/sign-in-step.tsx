import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CairnMark } from '@/components/brand/cairn-mark';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

interface Props {
  title: string;
  body: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The header is compact so that the field stays above the keyboard on a small phone. */
export function SignInStep({ title, body, footer, children }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.signIn')} footer={footer}>
      <View className="flex-row items-center gap-3 pt-2">
        <CairnMark size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{title}</Text>
          <Text variant="small" tone="muted">
            {body}
          </Text>
        </View>
      </View>
      {children}
    </Screen>
  );
}
