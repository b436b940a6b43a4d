import { isDecided, isPending, type ImportedEmail } from '@varda/core/imports/imported-email';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/icon';
import { ROW_LAYOUT } from '@/components/ui/row';
import { Spinner } from '@/components/ui/spinner';
import { Text, type Tone } from '@/components/ui/text';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useWording } from '@/hooks/use-wording';
import { formatBookingDates, formatImportTitle, getStatusTextKey } from '@/i18n/import-labels';

function getStatusTone(email: ImportedEmail): Tone {
  const { status, flag } = email;
  if (isDecided(email) || isPending(email) || flag === 'duplicate' || flag === 'superseded')
    return 'muted';
  return status === 'parsed' && flag === null ? 'primary' : 'warning';
}

export function ImportRow({ email, now }: { email: ImportedEmail; now: Date }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const kind = email.parsed?.kind;

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/imports/${email.id}`)}
      className={`${ROW_LAYOUT} border-b border-border active:opacity-60`}>
      <IconTile glyph={kind ? ITEM_ICONS[kind] : Mail} />
      <View className="flex-1">
        <Text numberOfLines={2}>{formatImportTitle(email, wording)}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="label" tone={getStatusTone(email)}>
            {t(getStatusTextKey(email))}
          </Text>
          <Text variant="small" tone="muted">
            {formatBookingDates(email.parsed, wording) ?? format.age(email.receivedAt, now)}
          </Text>
        </View>
      </View>
      {isPending(email) ? <Spinner /> : <Icon glyph={ChevronRight} tone="muted" size={18} />}
    </Pressable>
  );
}
