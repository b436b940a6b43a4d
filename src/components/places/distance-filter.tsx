import Slider from '@react-native-community/slider';
import Radius from 'lucide-react-native/icons/radius';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LocationPrompt } from '@/components/position/location-prompt';
import { SwitchRow } from '@/components/ui/switch-row';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

/** Non-linear, so that short distances are as easy to select as long ones. */
const RADIUS_STEPS_KM = [1, 2, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300];
const DEFAULT_RADIUS_KM = 50;

interface Props {
  radiusKm: number | null;
  onChange(radiusKm: number | null): void;
}

export function DistanceFilter({ radiusKm, onChange }: Props): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  const { fix, permission } = usePosition();
  const valueText =
    radiusKm === null
      ? t('places.filter.anyDistance')
      : t('places.filter.within', { km: radiusKm });

  return (
    <View className="gap-2">
      <SwitchRow
        icon={Radius}
        title={t('places.filter.limitDistance')}
        detail={permission.granted && !fix ? t('places.filter.noFix') : valueText}
        disabled={!fix}
        on={radiusKm !== null}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_RADIUS_KM : null)}
      />
      {radiusKm !== null && (
        <Slider
          // The native slider ignores aria-* props.
          accessibilityLabel={t('places.filter.distance')}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={RADIUS_STEPS_KM[0]}
          aria-valuemax={RADIUS_STEPS_KM.at(-1)}
          aria-valuenow={radiusKm}
          aria-valuetext={valueText}
          minimumValue={0}
          maximumValue={RADIUS_STEPS_KM.length - 1}
          step={1}
          tapToSeek
          value={RADIUS_STEPS_KM.indexOf(radiusKm)}
          onValueChange={(index) => onChange(RADIUS_STEPS_KM[index])}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.primary}
          style={{ height: 44 }}
        />
      )}
      <LocationPrompt reason={t('places.locationReason')} />
    </View>
  );
}
