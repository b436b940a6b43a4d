import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile, type Glyph } from './icon';
import { Text, type Tone } from './text';

export interface RowContent {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Stands in the icon tile's place. */
  leading?: ReactNode;
  tone?: Tone;
}

interface Props extends RowContent {
  /** A short figure at the end, such as a distance. It replaces the chevron. */
  value?: string;
  /** A control of its own beside the row, in the chevron's place. */
  trailing?: ReactNode;
  /** False for a row that acts at once instead of leading somewhere. */
  chevron?: boolean;
  /** `onPress` opens another app, so the chevron becomes an external-link icon. */
  external?: boolean;
  onPress?(): void;
  testID?: string;
}

export const ROW_LAYOUT = 'min-h-14 flex-row items-center gap-3 py-2';

export function RowBody({ title, detail, icon, leading, tone }: RowContent): ReactNode {
  return (
    <>
      {leading ?? (icon && <IconTile glyph={icon} tone={tone ?? 'muted'} />)}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function Row({
  value,
  trailing,
  chevron = !trailing && !value,
  external,
  onPress,
  testID,
  ...content
}: Props): ReactNode {
  const body = (
    <>
      <RowBody {...content} />
      {value ? (
        <Text
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          className="max-w-[30%] text-right">
          {value}
        </Text>
      ) : null}
    </>
  );
  return (
    <View testID={testID} className="flex-row items-center gap-1 border-b border-border">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${ROW_LAYOUT} flex-1 active:opacity-60`}>
          {body}
          {chevron && (
            <Icon glyph={external ? ExternalLink : ChevronRight} tone="muted" size={18} />
          )}
        </Pressable>
      ) : (
        <View className={`${ROW_LAYOUT} flex-1`}>{body}</View>
      )}
      {trailing}
    </View>
  );
}
