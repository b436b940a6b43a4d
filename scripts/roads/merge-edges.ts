import type { RoadSection } from '@varda/core/roads/section';

/** `fordCount` keeps each ford in its own section, so a route counts only those it crosses. */
const MERGE_KEYS = [
  'roadClass',
  'roadNumber',
  'accessLevel',
  'isOneWay',
  'isUrban',
  'fordCount',
] as const;

function reverseEdge(edge: RoadSection): RoadSection {
  return {
    ...edge,
    startJunction: edge.endJunction,
    endJunction: edge.startJunction,
    line: [...edge.line].reverse(),
  };
}

function hasSameAttributes(a: RoadSection, b: RoadSection): boolean {
  return MERGE_KEYS.every((key) => a[key] === b[key]);
}

/** Merges chains of edges until the road forks or one of `MERGE_KEYS` changes. */
export function mergeEdges(edges: RoadSection[]): RoadSection[] {
  const edgesByJunction: RoadSection[][] = [];
  for (const edge of edges) {
    (edgesByJunction[edge.startJunction] ??= []).push(edge);
    (edgesByJunction[edge.endJunction] ??= []).push(edge);
  }
  const unmergedEdges = new Set(edges);

  function extendEnd(section: RoadSection): RoadSection {
    const adjacentEdges = edgesByJunction[section.endJunction];
    const next = adjacentEdges.find((edge) => unmergedEdges.has(edge));
    if (adjacentEdges.length !== 2 || !next || !hasSameAttributes(section, next)) return section;
    unmergedEdges.delete(next);
    const aligned = next.startJunction === section.endJunction ? next : reverseEdge(next);
    return extendEnd({
      ...section,
      endJunction: aligned.endJunction,
      lengthM: section.lengthM + aligned.lengthM,
      line: [...section.line, ...aligned.line.slice(1)],
    });
  }

  function extendStart(section: RoadSection): RoadSection {
    return reverseEdge(extendEnd(reverseEdge(section)));
  }

  const sections: RoadSection[] = [];
  for (const edge of unmergedEdges) {
    unmergedEdges.delete(edge);
    sections.push(extendStart(extendEnd(edge)));
  }
  return sections;
}
