import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

const STEP_COUNT = 3;

interface Props {
  stepNumber: number;
  illustration: ReactNode;
  title: string;
  body: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  illustration,
  title,
  body,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const progressLabel = t('onboarding.progress', { step: stepNumber, total: STEP_COUNT });

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-4 p-3">
        <View className="gap-1.5 pt-2">
          <Progress label={progressLabel} fraction={stepNumber / STEP_COUNT} />
          <Text aria-hidden variant="caption" tone="muted">
            {progressLabel}
          </Text>
        </View>
        {illustration}
        <View className="gap-1.5">
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text tone="muted">{body}</Text>
        </View>
        <View>{children}</View>
      </ScrollView>
      <View className="gap-1 p-3">{footer}</View>
    </View>
  );
}
