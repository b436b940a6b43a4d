import { expect, test } from 'vitest';
import { parseInviteCode } from './invite-code.ts';
import { buildInviteLink } from './links.ts';

test.each([
  '7KQ01M9X',
  ' 7kq0-1m9x ',
  '7KQ0 1M9X.',
  '7KQ0–1M9X',
  '7KQO-lM9X',
  'varda://invite/7KQ01M9X',
  `Let’s be friends. ${buildInviteLink('https://varda.example/', '7KQ01M9X', 'de')}`,
])('parseInviteCode accepts %j', (text) => {
  expect(parseInviteCode(text)).toBe('7KQ01M9X');
});

test.each(['', 'Anna', '7KQ0-1M9', '7KQ0-1M9XX', 'Þórður J'])(
  'parseInviteCode rejects %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  }
);
