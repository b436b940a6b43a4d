import { expect, test } from 'vitest';
import { createSection } from '../../../test/support/road-section.ts';
import { decodeRoadTable, encodeRoadTable } from './table.ts';

test('decoding an encoded table restores every column', () => {
  const sections = [
    createSection(0, 1, {
      isOneWay: true,
      line: [
        [-20, 64],
        [-20.0123, 64.0045],
        [-20, 64.01],
      ],
    }),
    createSection(1, 2, { roadClass: 'mountain', roadNumber: 'F26', accessLevel: 2, fordCount: 1 }),
    createSection(2, 0, { isUrban: true, roadNumber: '' }),
  ];
  expect(decodeRoadTable(encodeRoadTable(sections))).toEqual(sections);
});
