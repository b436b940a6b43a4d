import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from './use-action';
import { useWording } from './use-wording';

/** Returns an action that copies `text` to the clipboard and shows a toast. */
export function useCopyText(text: string): Action<[]> {
  const { t } = useWording();
  return useAction(async () => {
    await setStringAsync(text);
    showToast(t('common.copied'));
  });
}
