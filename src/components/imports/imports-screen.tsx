import { FlashList } from '@shopify/flash-list';
import { isDecided, type ImportedEmail } from '@varda/core/imports/imported-email';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useImports } from '@/hooks/use-imports';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { AddressCard } from './address-card';
import { ImportRow } from './import-row';

const SECTIONS = ['open', 'done'] as const;
type SectionName = (typeof SECTIONS)[number];

function getSectionName(email: ImportedEmail): SectionName {
  return isDecided(email) || email.flag === 'superseded' ? 'done' : 'open';
}

/** Returns each non-empty section's name, followed by its emails. */
function toListItems(emails: readonly ImportedEmail[]): (SectionName | ImportedEmail)[] {
  return SECTIONS.flatMap((name) => {
    const sectionEmails = emails.filter((email) => getSectionName(email) === name);
    return sectionEmails.length > 0 ? [name, ...sectionEmails] : [];
  });
}

function ImportList({ address }: { address: string }): ReactNode {
  const { t } = useWording();
  const isOnline = useOnline();
  const now = useNow();
  const query = useImports();

  const header = (
    <View className="gap-3">
      <AddressCard address={address} />
      {isOnline ? (
        <Loaded from={query}>
          {(emails) =>
            emails.length === 0 && (
              <EmptyState
                icon={Inbox}
                title={t('imports.empty.title')}
                body={t('imports.empty.body')}
              />
            )
          }
        </Loaded>
      ) : (
        <StatusRow
          icon={WifiOff}
          title={t('common.needsConnection')}
          detail={t('imports.offline')}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={toListItems(query.data ?? [])}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="heading" className="pt-5 pb-1">
            {t(`imports.section.${item}`)}
          </Text>
        ) : (
          <ImportRow email={item} now={now} />
        )
      }
      ListHeaderComponent={header}
      // By default the list would scroll to keep a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 12, paddingBottom: 24 }}
    />
  );
}

export function ImportsScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  return (
    <Screen fill={user !== null} title={t('imports.title')}>
      {user ? (
        <ImportList address={user.importAddress} />
      ) : (
        <SignInPrompt
          icon={Mail}
          title={t('imports.signIn.title')}
          body={t('imports.signIn.body')}
        />
      )}
    </Screen>
  );
}
