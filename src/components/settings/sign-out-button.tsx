import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';

export function SignOutButton(): ReactNode {
  const { account } = useApp();
  const { t } = useWording();
  const user = useUser();

  const signOut = useAction(async () => {
    const warnings = await account.getSignOutWarnings();
    const hasWarnings = warnings.length > 0;
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      body: [...warnings, t('account.signOut.body')].join('\n\n'),
      action: t(hasWarnings ? 'account.signOut.despiteWarnings' : 'account.signOut.action'),
      danger: hasWarnings,
    });
    if (!isConfirmed) return;
    await account.signOut();
    // Unmounts the stacked screens, whose state may hold the user's data.
    router.dismissTo('/');
    showToast(t('account.signOut.done'));
  });

  if (!user) return null;
  return (
    <Button
      variant="outline"
      icon={LogOut}
      label={t('account.signOut.action')}
      onPress={signOut.run}
    />
  );
}
