import { join } from 'node:path';
import sharp from 'sharp';
import { CAIRN_STONES } from '../src/constants/cairn.ts';
import { ROOT } from './expo-cli.ts';

// Draws the icon and splash images from the mark: npx tsx scripts/draw-icons.ts

const PICTURES = [
  { name: 'icon', stones: '#F4F6F5', ground: '#2C6355', margin: 22 },
  // Android cuts its own shape from the middle two thirds.
  { name: 'adaptive-icon', stones: '#F4F6F5', ground: 'none', margin: 52 },
  { name: 'splash-light', stones: '#2C6355', ground: 'none', margin: 16 },
  { name: 'splash-dark', stones: '#8CC5B4', ground: 'none', margin: 16 },
];

for (const { name, stones, ground, margin } of PICTURES) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <path transform="translate(${margin} ${margin - 3})" d="${CAIRN_STONES.join('')}" fill="${stones}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(join(ROOT, 'assets', `${name}.png`));
}
