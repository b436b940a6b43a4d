import {
  HISTORY_DAYS,
  type Identification,
  type SubjectType,
} from '@varda/core/identify/identification';
import Bird from 'lucide-react-native/icons/bird';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import Shapes from 'lucide-react-native/icons/shapes';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { getIdentificationLabels } from '@/i18n/identification-labels';
import { cn } from '@/lib/cn';
import { JournalImage } from './journal-image';

const TYPE_ICONS: Record<SubjectType, Glyph> = {
  plant: Sprout,
  animal: Bird,
  rock: Mountain,
  other: Shapes,
  unknown: CircleQuestionMark,
};

function Tag({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-md border border-border bg-card px-2 py-1">
      <Icon glyph={icon} tone="muted" size={16} />
      <Text variant="small" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function ResultPhoto({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={t('camera.wholePhoto')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="active:opacity-80">
      <JournalImage
        id={id}
        label={t('camera.photo')}
        contentFit={isExpanded ? 'contain' : 'cover'}
        className={cn('w-full rounded-lg', isExpanded ? 'aspect-[0.75]' : 'aspect-[1.5]')}
      />
    </Pressable>
  );
}

export function ResultDetails({ identification }: { identification: Identification }): ReactNode {
  const { t, format } = useWording();
  const { id, type, confidence, scientificName, explanation, isSaved, createdAt } = identification;
  const { title, guess } = getIdentificationLabels(identification, t);
  const isUncertain = confidence === 'low';
  const subtitle = isUncertain ? guess : scientificName;

  return (
    <>
      <ResultPhoto id={id} />
      <View className="gap-1">
        <Text variant="title" className="text-2xl" selectable>
          {title}
        </Text>
        {subtitle && (
          <Text tone="muted" selectable>
            {subtitle}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Tag icon={TYPE_ICONS[type]} text={t(`camera.type.${type}`)} />
          {!isUncertain && <Tag icon={Gauge} text={t(`camera.confidence.${confidence}`)} />}
        </View>
      </View>
      {isUncertain && <StatusRow title={t('camera.lowConfidenceTip')} />}
      <Text selectable>{explanation}</Text>
      <StatusRow
        status="warning"
        title={t('camera.caution.title')}
        detail={t('camera.caution.body')}
      />
      <Text variant="small" tone="muted">
        {format.moment(createdAt)}
        {!isSaved && `\n${t('camera.retention', { days: HISTORY_DAYS })}`}
      </Text>
    </>
  );
}
