import { z } from 'zod';
import { instantSchema } from '../fields.ts';
import { localTextSchema } from '../language.ts';
import { versionedSchema } from '../versioned.ts';

const articleSchema = z.object({
  id: z.string(),
  slug: z.string(),
  title: localTextSchema,
  summary: localTextSchema.nullable(),
  /** In the format of `parseArticleBody`. */
  body: localTextSchema,
  updatedAt: instantSchema,
});
export type SafetyArticle = z.infer<typeof articleSchema>;

/** The fields that are bundled with the app and displayed. */
export type ArticleContent = Omit<SafetyArticle, 'id' | 'updatedAt'>;

/** The response of `GET /safety-articles`, in display order. */
export const articleListSchema = versionedSchema.extend({ articles: z.array(articleSchema) });
export type ArticleList = z.infer<typeof articleListSchema>;
