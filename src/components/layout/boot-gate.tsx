import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadBundledPlaces } from '@varda/content/catalogue';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { useStore } from 'zustand';

/** Holds the splash screen until what is stored has loaded, and offers a retry if that fails. */
export function BootGate({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const { t } = useWording();
  const stage = useStore(app.boot);
  const [hasFonts, fontError] = useFonts({
    'Inter-Regular': Inter_400Regular,
    'Inter-SemiBold': Inter_600SemiBold,
  });
  const waiting = stage === 'loading' || !(hasFonts || fontError);

  // Unpacks the bundled places while the database opens and the fonts load.
  useEffect(() => void loadBundledPlaces(), []);

  useEffect(() => {
    if (!waiting) hideSplash();
  }, [waiting]);

  if (waiting) return null;
  if (stage === 'ready') return children;
  if (stage === 'open_elsewhere') {
    return (
      <EmptyState
        icon={AppWindow}
        title={t('common.boot.elsewhereTitle')}
        body={t('common.boot.elsewhereBody')}
      />
    );
  }
  return (
    <EmptyState icon={CircleAlert} title={t('common.boot.title')} body={t('common.boot.body')}>
      <Button label={t('common.retry')} onPress={app.start} />
    </EmptyState>
  );
}
