import type { ImportDetail } from '@varda/core/imports/imported-email';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

/** iOS leaves a very tall text view blank, so the text is split at line ends into several views. */
const TEXT_CHUNK = /[^\n][\s\S]{0,1999}(?=\n|$)|[^\n]{1,2000}/g;

/** Plain text only: nothing in the mail is a link, and nothing is fetched. */
export function MailText({ email }: { email: ImportDetail }): ReactNode {
  const { t, format } = useWording();
  const chunks = email.text.match(TEXT_CHUNK) ?? [];
  return (
    <View className="gap-3">
      <View className="gap-0.5 border-b border-border pb-3">
        <Text variant="strong" selectable>
          {email.subject || t('imports.noSubject')}
        </Text>
        {email.sender !== null && (
          <Text variant="small" tone="muted" selectable>
            {email.sender}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {t('imports.received', { time: format.moment(email.receivedAt) })}
        </Text>
      </View>
      <View>
        {chunks.map((chunk, index) => (
          <Text key={index} variant="small" selectable>
            {chunk}
          </Text>
        ))}
      </View>
    </View>
  );
}
