import { unpackJson } from '@varda/content/unpack-json';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packJson } from './pack-json.ts';

test('unpackJson restores any Unicode text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(unpackJson(packJson({ text }))).toEqual({ text });
  });
  fc.assert(property, { seed: 1, examples: [['Þórsmörk – „groß“ \\u0041 🌋']] });
});

test('packJson returns only ASCII characters', () => {
  expect(packJson('Þórsmörk 🌋')).toMatch(/^[ -~]+$/);
});
