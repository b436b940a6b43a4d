import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORIES, type Category } from '@varda/core/places/place';
import sharp from 'sharp';
import { CATEGORY_COLORS } from '../src/constants/category-colors.ts';
import { IMAGE_SCALE } from '../src/services/maps/map-provider.ts';
import { MAP_THEMES, type MapTheme } from '../src/services/maps/style/theme.ts';
import { ROOT } from './expo-cli.ts';

// Renders assets/map/*.png. Usage: npx tsx scripts/draw-map-images.ts

const IMAGE_WIDTH = 32;

/** The lucide names of `CATEGORY_ICONS`, which Node can't import. */
const ICON_NAMES: Record<Category, string> = {
  waterfall: 'droplets',
  hot_spring: 'waves-vertical',
  restaurant: 'utensils',
  hidden_gem: 'gem',
  viewpoint: 'binoculars',
  hike: 'footprints',
  accommodation: 'bed-double',
  fuel: 'fuel',
  museum: 'landmark',
  other: 'map-pin',
};

async function writeImage(name: string, shapes: string, height = IMAGE_WIDTH): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${IMAGE_WIDTH} ${height}"
    width="${IMAGE_WIDTH * IMAGE_SCALE}" height="${height * IMAGE_SCALE}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(ROOT, 'assets/map', `${name}.png`));
}

async function drawPin(category: Category, theme: MapTheme): Promise<string> {
  const iconUrl = import.meta.resolve(`lucide-static/icons/${ICON_NAMES[category]}.svg`);
  const icon = await readFile(new URL(iconUrl), 'utf8');
  const color = CATEGORY_COLORS[category][theme.name];
  return `<circle cx="16" cy="16" r="14" fill="${color}" stroke="${theme.outline}" stroke-width="2"/>
    <g transform="translate(8 8) scale(${16 / 24})" color="${theme.outline}">${icon}</g>`;
}

function drawCluster(theme: MapTheme): string {
  return `<circle cx="16" cy="16" r="16" fill="${theme.accent}" opacity="0.2"/>
    <circle cx="16" cy="16" r="12.5" fill="${theme.cluster}" stroke="${theme.accent}"/>`;
}

function drawDestination(theme: MapTheme): string {
  return `<path d="M16 40C11 32 2 25 2 15.5a14 14 0 0 1 28 0C30 25 21 32 16 40Z" fill="${theme.accent}"
    stroke="${theme.outline}" stroke-width="2" stroke-linejoin="round"/>
    <circle cx="16" cy="15.5" r="5" fill="${theme.outline}"/>`;
}

for (const theme of Object.values(MAP_THEMES)) {
  for (const category of CATEGORIES) {
    await writeImage(`${category}-${theme.name}`, await drawPin(category, theme));
  }
  await writeImage(`cluster-${theme.name}`, drawCluster(theme));
  await writeImage(`destination-${theme.name}`, drawDestination(theme), 42);
}
