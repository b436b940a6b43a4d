import { expect, test } from 'vitest';
import { parseArticleBody } from './article-body.ts';

test.each([
  ['## Wind', { type: 'heading', text: 'Wind' }],
  ['> Turn back', { type: 'callout', text: 'Turn back' }],
  ['  * Slow down', { type: 'bullet', text: 'Slow down' }],
  ['-5 °C is common', { type: 'paragraph', text: '-5 °C is common' }],
  ['- [Roads](https://umferdin.is)', { type: 'link', text: 'Roads', url: 'https://umferdin.is' }],
  ['[Call](tel:1777)', { type: 'link', text: 'Call', url: 'tel:1777' }],
])('parses %j', (line, expected) => {
  expect(parseArticleBody(line)).toEqual([expected]);
});

test('leaves a link with another scheme as text', () => {
  expect(parseArticleBody('[Open](javascript:run)')[0].type).toBe('paragraph');
});

test('ignores blank lines and carriage returns', () => {
  expect(parseArticleBody('\r\nOne\r\n\r\nTwo\r\n').map(({ text }) => text)).toEqual([
    'One',
    'Two',
  ]);
});
