import type { Point } from '@varda/core/geo';
import type { Warning } from '@varda/core/hazards/warning';
import { isInWarningArea } from '@varda/core/hazards/warning-area';
import { toLngLat } from '@varda/core/roads/section';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';
import { WarningRow } from './warning-row';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  warnings: readonly Warning[];
  now: Date;
  /** Warnings for this position are marked and come first. */
  position?: Point | null;
}

export function WarningRows({ warnings, now, position }: Props): ReactNode {
  const { t } = useWording();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = warnings
    .map((warning) => ({
      warning,
      isNearby: position ? isInWarningArea(toLngLat(position), warning) : false,
    }))
    .sort((a, b) => Number(b.isNearby) - Number(a.isNearby));
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      {visibleRows.map((row) => (
        <WarningRow key={row.warning.id} now={now} {...row} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="plain"
          icon={ChevronDown}
          label={t('warnings.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
