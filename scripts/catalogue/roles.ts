import { KINDS, type Kind } from '@varda/content/kinds';

export function isSight(kind: Kind): boolean {
  return KINDS[kind].notability > 0;
}

/** Groups kinds for name comparison. A hotel and its restaurant share a name but not a role. */
export function getRole(kind: Kind): string {
  if (kind === 'town' || kind === 'campsite') return kind;
  if (isSight(kind)) return 'sight';
  const { category } = KINDS[kind];
  return category === 'other' ? kind : category;
}
