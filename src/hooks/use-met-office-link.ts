import { OFFICIAL_URLS } from '@/constants/official-urls';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useWording } from './use-wording';

/** The label and handler of a control that opens the Met Office's website. */
export function useMetOfficeLink(): { label: string; onPress(): void } {
  const { t, language } = useWording();
  const { handover } = useApp().device;
  const openSite = useAction(() => handover.openUrl(OFFICIAL_URLS[language].forecast));
  return { label: t('warnings.openMetOffice'), onPress: openSite.run };
}
