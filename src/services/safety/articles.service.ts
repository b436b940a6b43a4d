import { articleListSchema, type ArticleList } from '@varda/core/articles/article';
import type { Foundation } from '@/services/foundation';
import { createCachedResource, type CachedResource } from './cached-resource';

export type Articles = CachedResource<ArticleList>;

export function createArticles(dependencies: Foundation): Articles {
  return createCachedResource(dependencies, {
    path: '/safety-articles',
    schema: articleListSchema,
  });
}
