import { readFile } from 'node:fs/promises';
import { BUNDLED_ARTICLES } from '@varda/content/articles';
import { articleListSchema } from '@varda/core/articles/article';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { loadArticles } from './articles.service.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(async () => {
  await server.sql(
    "truncate safety_articles; delete from bundles where table_name = 'safety_articles'"
  );
  await loadArticles(server.context);
});

async function listArticles() {
  return articleListSchema.parse((await server.guest.get('/safety-articles')).body).articles;
}

const findWeatherArticle = async () =>
  (await listArticles()).find(({ slug }) => slug === 'weather');
const updateWeatherArticle = (assignment) =>
  server.sql(`update safety_articles set ${assignment} where slug = 'weather'`);

test('serves the bundled articles in order', async () => {
  expect(await listArticles()).toMatchObject(BUNDLED_ARTICLES);
});

test("serves a curator's edit at once, with a later updatedAt", async () => {
  const original = await findWeatherArticle();
  await updateWeatherArticle(`title = title || '{"de": "Sturm"}'`);
  const edited = await findWeatherArticle();
  expect(edited.title).toEqual({ ...original.title, de: 'Sturm' });
  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
});

test('a release updates only the columns that no curator has edited', async () => {
  await updateWeatherArticle(`body = '{"en": "Curated"}'`);
  const releasedFields = { title: { en: 'Released' }, body: { en: 'Released' } };
  await loadArticles(
    server.context,
    BUNDLED_ARTICLES.map((article) => ({ ...article, ...releasedFields }))
  );
  expect(await findWeatherArticle()).toMatchObject({
    title: { en: 'Released' },
    body: { en: 'Curated' },
  });
});

test("a release that adds the slug of a curator's article keeps the curator's text", async () => {
  await server.sql(
    `insert into safety_articles (slug, title, body) values ('fog', '{"en": "Fog"}', '{"en": "Curated"}')`
  );
  await loadArticles(server.context, [
    ...BUNDLED_ARTICLES,
    { ...BUNDLED_ARTICLES[0], slug: 'fog' },
  ]);
  const articles = (await listArticles()).filter(({ slug }) => slug === 'fog');
  expect(articles).toMatchObject([{ body: { en: 'Curated' } }]);
});

test.each([
  [`slug = 'Two words'`, 'slug_is_valid'],
  [`title = '{"de": "Wetter"}'`, 'title_is_text_by_language'],
  [`body = '{"en": " "}'`, 'body_is_text_by_language'],
  [`body = jsonb_build_object('en', repeat('a', 60000))`, 'body_is_at_most_60000_characters'],
])('rejects %s', async (assignment, constraintName) => {
  await expect(updateWeatherArticle(assignment)).rejects.toThrow(constraintName);
});

test("the article examples on the curator's page each affect one row", async () => {
  const markdown = await readFile('docs/developer/curating.md', 'utf8');
  const statements = markdown.match(/^(INSERT INTO|UPDATE|DELETE FROM) safety_articles\b[^`]+/gm);
  expect(statements.length).toBeGreaterThanOrEqual(3);
  for (const statement of statements) {
    expect((await server.context.pool.query(statement)).rowCount, statement).toBe(1);
  }
});
