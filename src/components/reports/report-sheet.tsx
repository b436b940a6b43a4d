import type { PublicUser } from '@varda/core/community/friendship';
import { REPORT_REASONS, type ReportReason } from '@varda/core/reports/report';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useFriendActions } from '@/hooks/use-friend-actions';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { showToast } from '@/stores/toast-store';

const REASON_ICONS: Record<ReportReason, Glyph> = {
  offensive: MessageSquareWarning,
  unsafe: TriangleAlert,
  privacy: EyeOff,
  unrelated: MapPinOff,
};

export interface ReportTarget {
  title: string;
  author: PublicUser;
  sendReport(reason: ReportReason): Promise<void>;
}

interface Props extends ReportTarget {
  open: boolean;
  onClose(): void;
}

function ReportOptions({ author, sendReport, onClose }: Props): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const { block } = useFriendActions(onClose);
  const submit = useAction(async (reason: ReportReason) => {
    await sendReport(reason);
    onClose();
    showToast(t(online ? 'reports.sent' : 'reports.queued'));
  });

  return (
    <View>
      <Text tone="muted" className="pb-2">
        {t('reports.intro')}
      </Text>
      {REPORT_REASONS.map((reason) => (
        <Row
          key={reason}
          icon={REASON_ICONS[reason]}
          title={t(`reports.reason.${reason}`)}
          chevron={false}
          onPress={() => submit.run(reason)}
        />
      ))}
      <Row
        icon={Ban}
        tone="danger"
        title={t('friends.block.action')}
        detail={author.displayName}
        chevron={false}
        onPress={() => block.run(author)}
      />
    </View>
  );
}

export function ReportSheet(props: Props): ReactNode {
  return (
    <Sheet open={props.open} onClose={props.onClose} title={props.title}>
      <ReportOptions {...props} />
    </Sheet>
  );
}
