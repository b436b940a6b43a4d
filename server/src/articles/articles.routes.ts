import { articleListSchema } from '@varda/core/articles/article';
import type { Feature } from '../feature.ts';
import { addVersionedRoute } from '../http/versioned-route.ts';
import { listArticles, loadArticles, readArticlesVersion } from './articles.service.ts';

export const articles: Feature = {
  async routes(api, context) {
    await loadArticles(context);
    addVersionedRoute(api, '/safety-articles', {
      schema: articleListSchema,
      readVersion: () => readArticlesVersion(context),
      readContent: async () => ({ articles: await listArticles(context) }),
    });
  },
};
