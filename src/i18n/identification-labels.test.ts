import { expect, test } from 'vitest';
import { getIdentificationLabels } from './identification-labels';
import { WORDING } from './wording';

test.each([
  ['low', 'Not sure'],
  ['medium', 'Arctic thyme'],
])('an identification with %s confidence has the title "%s"', (confidence, expected) => {
  const identification = { name: 'Arctic thyme', type: 'plant', confidence };
  expect(getIdentificationLabels(identification, WORDING.en.t).title).toBe(expected);
});
