import type { LocalText } from '@varda/core/language';
import { sql } from 'drizzle-orm';
import { check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isLocalText } from '../curated/checks.ts';
import { instant } from '../db/columns.ts';

export const safetyArticles = pgTable(
  'safety_articles',
  {
    /** Always equal to `slug`. Set by the trigger `safety_articles_written`. */
    id: text().primaryKey(),
    slug: text().notNull().unique(),
    title: jsonb().$type<LocalText>().notNull(),
    summary: jsonb().$type<LocalText>(),
    body: jsonb().$type<LocalText>().notNull(),
    sortIndex: integer().notNull().default(1000),
    /** Set by the trigger `safety_articles_written`. */
    updatedAt: instant().notNull(),
  },
  (article) =>
    Object.entries({
      slug_is_valid: sql`${article.slug} ~ '^[a-z0-9-]{1,80}$'`,
      title_is_text_by_language: isLocalText(article.title),
      summary_is_text_by_language: isLocalText(article.summary),
      body_is_text_by_language: isLocalText(article.body),
      body_is_at_most_60000_characters: sql`length(${article.body}::text) <= 60000`,
    }).map(([name, predicate]) => check(`safety_articles_${name}`, predicate))
);

export type ArticleRow = typeof safetyArticles.$inferSelect;
