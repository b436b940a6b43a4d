import { inLanguage } from '@varda/core/language';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useArticles } from '@/hooks/use-articles';
import { useWording } from '@/hooks/use-wording';
import { ArticleBody } from './article-body';

export function ArticleScreen(): ReactNode {
  const { t, language } = useWording();
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const articles = useArticles();
  const article = articles?.find((candidate) => candidate.slug === slug);

  if (article) {
    return (
      <Screen title={inLanguage(article.title, language)}>
        <ArticleBody body={inLanguage(article.body, language)} />
      </Screen>
    );
  }

  return (
    <Screen title={t('articles.title')}>
      {articles ? (
        <EmptyState icon={BookOpen} title={t('articles.notFound')}>
          <Button label={t('articles.showAll')} onPress={() => router.dismissTo('/safety')} />
        </EmptyState>
      ) : (
        <Spinner className="p-8" />
      )}
    </Screen>
  );
}
