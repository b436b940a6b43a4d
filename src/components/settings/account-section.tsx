import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { getCountryName } from '@/lib/countries';
import { openSignIn } from '@/stores/sign-in-store';
import { DisplayNameRow } from './display-name-row';

export function AccountSection(): ReactNode {
  const { t, language } = useWording();
  const { user, expired } = useStore(useApp().session.state);

  if (!user) {
    return (
      <Section title={t('settings.account')}>
        <Row
          icon={LogIn}
          tone="primary"
          title={t('common.signIn')}
          detail={t('signIn.benefits')}
          onPress={() => openSignIn()}
        />
      </Section>
    );
  }

  return (
    <Section title={t('settings.account')}>
      {expired && (
        <StatusRow
          status="warning"
          title={t('signIn.expired.title')}
          detail={t('signIn.expired.body')}
          action={{ label: t('common.signIn'), onPress: () => openSignIn() }}
        />
      )}
      <DisplayNameRow displayName={user.displayName} />
      <Row
        icon={Globe}
        title={t('settings.homeCountry')}
        detail={
          user.homeCountry ? getCountryName(user.homeCountry, language) : t('settings.notSet')
        }
        onPress={() => router.push('/home-country')}
      />
      <Row icon={Mail} title={t('signIn.email')} detail={user.email} />
    </Section>
  );
}
