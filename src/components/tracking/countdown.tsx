import { SECOND_MS } from '@varda/core/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const padNumber = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padNumber(totalSeconds / 60)}:${padNumber(totalSeconds)}`;
}

export function Countdown({
  expectedArrival,
  now,
}: {
  expectedArrival: string;
  now: Date;
}): ReactNode {
  const { t, format } = useWording();
  const remainingMs = Date.parse(expectedArrival) - now.getTime();
  const isLate = remainingMs < 0;

  return (
    <View
      accessible
      role="timer"
      className="items-center gap-1 rounded-lg border border-border bg-card px-3 py-4">
      <Text variant="small" tone="muted">
        {t(isLate ? 'tracking.countdown.late' : 'tracking.countdown.remaining')}
      </Text>
      <Text
        variant="display"
        tone={isLate ? 'warning' : 'foreground'}
        maxFontSizeMultiplier={1.3}
        className="text-5xl leading-14"
        style={{ fontVariant: ['tabular-nums'] }}>
        {formatCountdown(Math.abs(remainingMs))}
      </Text>
      <Text variant="small" className="text-center">
        {t('tracking.icelandTime', { time: format.moment(expectedArrival) })}
      </Text>
    </View>
  );
}
