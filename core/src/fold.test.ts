import { expect, test } from 'vitest';
import { fold } from './fold.ts';

test.each([
  ['Þingvellir', 'thingvellir'],
  ['GOÐAFOSS', 'godafoss'],
  ['Snæfellsjökull', 'snaefellsjokull'],
  ['  Vík í  Mýrdal ', 'vik i myrdal'],
  ['Mjólká – „Weiß“', 'mjolka weiss'],
  ['Anna’s Café', 'annas cafe'],
  ['李 娜', '李 娜'],
])('folds %s', (typed, folded) => {
  expect(fold(typed)).toBe(folded);
});
