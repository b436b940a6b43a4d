import { expect, test } from 'vitest';
import { renderInvitePage, renderPlacePage } from './landing-page.ts';

const PLACE = {
  id: 'blue-lagoon',
  name: { en: 'Blue Lagoon', de: 'Blaue Lagune' },
  description: { en: 'A spa.' },
};

test('a place page links to the app route of the place', () => {
  expect(renderPlacePage(PLACE, 'en')).toContain('href="varda://place/blue-lagoon"');
});

test('a place page uses the requested language', () => {
  expect(renderPlacePage(PLACE, 'de')).toContain('<h1>Blaue Lagune</h1>');
});

test('a place page escapes HTML in the name', () => {
  const html = renderPlacePage({ ...PLACE, name: { en: '"><script>' } }, 'en');
  expect(html).not.toContain('<script>');
  expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;</h1>');
});

test('an invite page links to the app route of the code', () => {
  expect(renderInvitePage('7KQ01M9X', 'en')).toContain('href="varda://invite/7KQ01M9X"');
});
