import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '@/stores/confirm-store';
import { useWording } from './use-wording';

/** Asks before a screen with unsaved input closes. Call the result after saving, then leave. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useWording();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
