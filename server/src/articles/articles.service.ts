import { createHash } from 'node:crypto';
import { BUNDLED_ARTICLES } from '@varda/content/articles';
import type { ArticleContent, SafetyArticle } from '@varda/core/articles/article';
import type { Context } from '../context.ts';
import { loadBundle } from '../curated/curated.service.ts';
import { findArticles, hashArticles } from './articles.repo.ts';
import { safetyArticles } from './articles.tables.ts';

/** Leaves room for curators to place an article between two bundled ones. */
const SORT_INDEX_STEP = 10;

export function loadArticles(
  context: Context,
  articles: readonly ArticleContent[] = BUNDLED_ARTICLES
): Promise<void> {
  const rows = articles.map((article, index) => ({
    id: article.slug,
    ...article,
    sortIndex: (index + 1) * SORT_INDEX_STEP,
  }));
  const version = createHash('sha256').update(JSON.stringify(rows)).digest('hex');
  return loadBundle(context, { table: safetyArticles, version, buildRows: () => rows });
}

export function readArticlesVersion({ db }: Context): Promise<string> {
  return hashArticles(db);
}

export async function listArticles({ db }: Context): Promise<SafetyArticle[]> {
  const rows = await findArticles(db);
  return rows.map(({ id, slug, title, summary, body, updatedAt }) => ({
    id,
    slug,
    title,
    summary,
    body,
    updatedAt: updatedAt.toISOString(),
  }));
}
