import { BUNDLED_ARTICLES } from '@varda/content/articles';
import type { ArticleContent } from '@varda/core/articles/article';
import { useApp } from './use-app';
import { useCachedResource } from './use-cached-resource';

/** The server's articles if they are cached, otherwise the bundled ones. Undefined while loading. */
export function useArticles(): readonly ArticleContent[] | undefined {
  const { data, isPending } = useCachedResource(useApp().articles);
  return isPending ? undefined : (data?.articles ?? BUNDLED_ARTICLES);
}
