import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapTheme } from './theme';

// Glyphs are stored per font stack, so offline labels need stacks that the packs' style uses too.
export const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
export const BOLD_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

export function buildLabelPaint(theme: MapTheme, color: string): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': theme.halo, 'text-halo-width': 1.3 };
}
