import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { IconButton } from './button';
import { Icon } from './icon';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, className, ...input }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View
      className={cn(
        'min-h-12 flex-row items-center rounded-lg border border-border bg-card pl-3',
        className
      )}>
      <Icon glyph={Search} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColorClassName="accent-muted"
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={80}
        className="min-w-0 flex-1 self-stretch px-2 font-sans text-[16px] text-foreground web:outline-none"
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          tone="muted"
          label={t('common.clear')}
          className="size-11"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
