import type { ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { useApp } from '@/hooks/use-app';
import { useArticles } from '@/hooks/use-articles';
import { useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { useWording } from '@/hooks/use-wording';
import { ArticleRow } from './article-row';

export function ArticlesSection(): ReactNode {
  const { t } = useWording();
  const articles = useArticles();
  useRefreshWhileFocused(useApp().articles);
  if (!articles?.length) return null;

  return (
    <Section title={t('articles.title')} note={t('articles.offlineNote')}>
      {articles.map((article) => (
        <ArticleRow key={article.slug} article={article} />
      ))}
    </Section>
  );
}
