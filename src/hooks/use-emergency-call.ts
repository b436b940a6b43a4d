import { EMERGENCY_NUMBER } from '@varda/core/emergency';
import { report } from '@/lib/report';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';
import { useApp } from './use-app';
import { useWording } from './use-wording';

/** Returns a function that dials an emergency number after a confirmation. */
export function useEmergencyCall(): (number?: string) => Promise<void> {
  const { t } = useWording();
  const { handover } = useApp().device;

  return async (number = EMERGENCY_NUMBER) => {
    const isConfirmed = await confirm({
      title: t('safety.call.confirmTitle', { number }),
      body: t('safety.call.confirmBody'),
      action: t('safety.call.confirm'),
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await handover.openUrl(`tel:${number.replace(/ /g, '')}`);
    } catch (error) {
      report(error);
      showToast(t('safety.call.failed', { number }));
    }
  };
}
