import { expect, test } from 'vitest';
import { composeDescription, type DescriptionFacts } from './compose-description.ts';

const WATERFALL_NORTH_OF_VIK: DescriptionFacts = {
  kind: 'waterfall',
  lat: 63.5,
  lng: -19,
  town: { id: 'vik', name: 'Vík', lat: 63.42, lng: -19, region: 'South' },
  townKm: 9,
  access: { by: 'car', walkKm: 0.1 },
};

test('states the kind, the bearing from the town and the access mode', () => {
  expect(composeDescription(WATERFALL_NORTH_OF_VIK).en).toBe(
    'Waterfall 9 km north of Vík. Reached by car.'
  );
});

test('uses the reverse bearing in Icelandic to keep the town name in the nominative', () => {
  expect(composeDescription(WATERFALL_NORTH_OF_VIK).is).toContain('er Vík, 9 km til suðurs.');
});

test('omits the bearing when townKm is 0', () => {
  expect(composeDescription({ ...WATERFALL_NORTH_OF_VIK, townKm: 0 }).en).toContain(
    'Waterfall in Vík.'
  );
});

test('formats walkKm with a decimal comma in German', () => {
  const description = composeDescription({
    ...WATERFALL_NORTH_OF_VIK,
    access: { by: 'car', walkKm: 1.5 },
  });
  expect(description.de).toContain('1,5 km');
});

test('keeps the 4x4 requirement when a walk follows', () => {
  const description = composeDescription({
    ...WATERFALL_NORTH_OF_VIK,
    access: { by: '4x4', walkKm: 2 },
  });
  expect(description.en).toContain('needs a 4x4. It lies about 2 km from the nearest road.');
});

test('locates a town by its region', () => {
  const description = composeDescription({ ...WATERFALL_NORTH_OF_VIK, kind: 'town', townKm: 0 });
  expect(description.en).toContain('Town or village in South Iceland.');
});
