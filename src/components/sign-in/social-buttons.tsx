import type { SocialMethod } from '@varda/core/account/sign-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/spinner';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useIsDark } from '@/hooks/use-palette';
import { useRemote } from '@/hooks/use-remote';
import { useWording } from '@/hooks/use-wording';
import type { Authentication } from '@/services/account/sign-in.service';
import { SIGN_IN_ERROR_TEXTS } from './error-texts';

interface Props {
  onAuthenticated(authentication: Authentication): Promise<void>;
}

/** Renders nothing unless the build and the server are both configured for a provider. */
export function SocialButtons({ onAuthenticated }: Props): ReactNode {
  const { account, device } = useApp();
  const { t } = useWording();
  const isDark = useIsDark();
  const { data: methods = [] } = useRemote(['social-methods'], account.fetchSocialMethods);
  const signIn = useAction(
    async (method: SocialMethod) => {
      const authentication = await account.authenticateWithProvider(method);
      if (authentication) await onAuthenticated(authentication);
    },
    { inline: true, failures: SIGN_IN_ERROR_TEXTS }
  );

  if (methods.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 pb-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="small" tone="muted">
          {t('signIn.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {methods.map((method) => (
        <device.social.Button
          key={method}
          method={method}
          label={t(`signIn.${method}`)}
          isDarkTheme={isDark}
          onPress={() => signIn.run(method)}
        />
      ))}
      {signIn.busy && <Spinner />}
      {signIn.failure ? <StatusRow status="danger" title={signIn.failure} /> : null}
    </View>
  );
}
