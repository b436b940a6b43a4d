import { parseArticleBody, type ArticleBlock } from '@varda/core/articles/article-body';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';

function LinkRow({ text, url }: { text: string; url: string }): ReactNode {
  const { handover } = useApp().device;
  const openLink = useAction(() => handover.openUrl(url));
  const [hostOrNumber] = url.replace(/^(tel:|https:\/\/(www\.)?)/, '').split('/');
  return (
    <Row
      icon={url.startsWith('tel:') ? Phone : Globe}
      title={text}
      detail={hostOrNumber}
      external
      onPress={openLink.run}
    />
  );
}

function Block({ block }: { block: ArticleBlock }): ReactNode {
  switch (block.type) {
    case 'heading':
      return (
        <Text variant="heading" className="pt-5 text-lg">
          {block.text}
        </Text>
      );
    case 'callout':
      return (
        <View className="my-1 flex-row gap-2.5 rounded-lg bg-warning-tint p-3">
          <Icon glyph={TriangleAlert} tone="warning" size={22} />
          <Text variant="strong" className="flex-1">
            {block.text}
          </Text>
        </View>
      );
    case 'bullet':
      return (
        <View className="flex-row gap-2.5 pt-2 pl-1">
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Text className="flex-1">{block.text}</Text>
        </View>
      );
    case 'paragraph':
      return <Text className="pt-2">{block.text}</Text>;
    case 'link':
      return <LinkRow text={block.text} url={block.url} />;
  }
}

export function ArticleBody({ body }: { body: string }): ReactNode {
  return (
    <View>
      {parseArticleBody(body).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}
