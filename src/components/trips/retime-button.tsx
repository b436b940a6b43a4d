import type { DayPlan } from '@varda/core/trips/day-plan';
import { retimeVisits } from '@varda/core/trips/retime';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { showToast } from '@/stores/toast-store';

/** Renders only on a day with a late arrival whose visits can be retimed. */
export function RetimeButton({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useWording();
  const { trips } = useApp();
  const isLate = plan.warnings.some(({ type }) => type === 'late');
  const retimedItems = isLate ? retimeVisits(plan.entries) : [];

  const restoreTimes = useAction(trips.replaceItems);
  const applyTimes = useAction(async () => {
    const retimedIds = retimedItems.map(({ id }) => id);
    const originalItems = plan.entries
      .map(({ item }) => item)
      .filter(({ id }) => retimedIds.includes(id));
    await trips.replaceItems(retimedItems);
    showToast(t('trips.day.retimed'), {
      label: t('trips.item.undo'),
      onPress: () => restoreTimes.run(originalItems),
    });
  });

  if (retimedItems.length === 0) return null;
  return (
    <Button variant="outline" icon={Clock} label={t('trips.day.retime')} onPress={applyTimes.run} />
  );
}
