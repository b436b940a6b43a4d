import { STAR_VALUES } from '@varda/core/ratings/rating';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useWording } from '@/hooks/use-wording';
import { tick } from '@/lib/touch-feedback';

const DISPLAY_SIZE = 16;

/** Shows `value` from 0 to 5, with a partly filled star for a fraction. */
export function StarDisplay({ value }: { value: number }): ReactNode {
  const { t, format } = useWording();
  const label = t('ratings.outOfFive', {
    stars: format.number(value, Number.isInteger(value) ? 0 : 1),
  });
  const renderStars = (filledCount: number): ReactNode =>
    STAR_VALUES.map((stars) => (
      <Icon
        key={stars}
        glyph={Star}
        tone="star"
        size={DISPLAY_SIZE}
        filled={stars <= filledCount}
      />
    ));

  return (
    <View accessible role="img" aria-label={label} className="flex-row">
      {renderStars(Math.floor(value))}
      {!Number.isInteger(value) && (
        <View className="absolute flex-row overflow-hidden" style={{ width: value * DISPLAY_SIZE }}>
          {renderStars(Math.ceil(value))}
        </View>
      )}
    </View>
  );
}

interface InputProps {
  /** 0 selects nothing. */
  value: number;
  onChange(stars: number): void;
}

export function StarInput({ value, onChange }: InputProps): ReactNode {
  const { t } = useWording();
  return (
    <View
      role="radiogroup"
      aria-label={t('ratings.form.stars')}
      className="flex-row justify-center">
      {STAR_VALUES.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('ratings.stars', { count: stars })}
          onPress={() => {
            tick();
            onChange(stars);
          }}
          className="size-13 items-center justify-center active:opacity-60">
          <Icon
            glyph={Star}
            size={32}
            tone={stars <= value ? 'star' : 'muted'}
            filled={stars <= value}
          />
        </Pressable>
      ))}
    </View>
  );
}
