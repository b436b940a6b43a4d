import { expect, test } from 'vitest';
import { addToQuakeStack, EMPTY_QUAKE_STACK } from './quake-stack';

/** Takes [minute, magnitude] pairs and returns whether each quake sounds. */
function listSounds(quakes) {
  let stack = EMPTY_QUAKE_STACK;
  return quakes.map(([minute, magnitude]) => {
    const result = addToQuakeStack(stack, { magnitude, line: '' }, new Date(minute * 60_000));
    stack = result.stack;
    return result.shouldSound;
  });
}

test.each([
  ['a weaker quake is silent', 5, 3.1, false],
  ['an equal quake is silent', 29, 3.5, false],
  ['a stronger quake sounds', 5, 3.6, true],
  ['a weaker quake sounds after 30 quiet minutes', 30, 3.1, true],
])('after an M3.5, %s', (_title, minute, magnitude, shouldSound) => {
  expect(
    listSounds([
      [0, 3.5],
      [minute, magnitude],
    ])
  ).toEqual([true, shouldSound]);
});

test('a day of equal quakes seven minutes apart sounds once', () => {
  const swarm = Array.from({ length: 187 }, (_, index) => [index * 7, 3.2]);
  expect(listSounds(swarm).filter(Boolean)).toHaveLength(1);
});
