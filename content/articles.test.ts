import { parseArticleBody } from '@varda/core/articles/article-body';
import { describe, expect, test } from 'vitest';
import { HAZARD_ARTICLE_SLUGS } from '@/constants/hazard-articles';
import { BUNDLED_ARTICLES } from './articles.ts';

const listBlockTypes = (body) => parseArticleBody(body).map(({ type }) => type);
const listNumbers = (body) => body.replaceAll('4×4', '').match(/\d+/g).sort();

describe.each(BUNDLED_ARTICLES)('$slug', ({ body }) => {
  test.each(['de', 'is'])('has the same blocks in %s as in English', (language) => {
    expect(listBlockTypes(body[language])).toEqual(listBlockTypes(body.en));
  });

  test.each(['de', 'is'])('has the same numbers in %s as in English', (language) => {
    expect(listNumbers(body[language])).toEqual(listNumbers(body.en));
  });

  test('links to an official page', () => {
    expect(listBlockTypes(body.en)).toContain('link');
  });
});

test.each(Object.entries(HAZARD_ARTICLE_SLUGS))(
  'hazard %s is covered by article %s',
  (hazard, slug) => {
    const expectedTerms = {
      sneaker_waves: 'sneaker wave',
      cliff_edge: 'back from the edge',
      glacier: 'crevasse',
      thin_crust: 'crust can be thin',
      recent_lava: 'new lava',
    };
    const article = BUNDLED_ARTICLES.find((candidate) => candidate.slug === slug);
    expect(article.body.en).toContain(expectedTerms[hazard]);
  }
);
