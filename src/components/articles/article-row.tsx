import type { ArticleContent } from '@varda/core/articles/article';
import { inLanguage } from '@varda/core/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { useArticles } from '@/hooks/use-articles';
import { useWording } from '@/hooks/use-wording';
import { getArticleIcon } from './article-icons';

export function ArticleRow({ article }: { article: ArticleContent }): ReactNode {
  const { language } = useWording();
  const { slug, title, summary } = article;
  return (
    <Row
      icon={getArticleIcon(slug)}
      title={inLanguage(title, language)}
      detail={summary ? inLanguage(summary, language) : undefined}
      onPress={() => router.push(`/article/${slug}`)}
    />
  );
}

/** Renders nothing if a curator has removed the article. */
export function ArticleLink({ slug }: { slug: string }): ReactNode {
  const article = useArticles()?.find((candidate) => candidate.slug === slug);
  return article ? <ArticleRow article={article} /> : null;
}
