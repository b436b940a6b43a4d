import { GROUND, HILLS, SNOWY_PEAKS, SUN_LEFT, SUN_RIGHT, TABLE_MOUNTAINS } from './backdrops';
import type { Scene } from './scene';

export const RESTAURANT_SCENE: Scene = [
  SUN_RIGHT,
  TABLE_MOUNTAINS,
  HILLS,
  { shade: 'near', path: 'M0 140H360V180H0Z' },
  {
    shade: 'dark',
    path: 'M112 160a68 8 0 1 0 136 0a68 8 0 1 0-136 0M38 158q-2-26 32-26t32 26ZM266 122h32v28q0 8-8 8h-16q-8 0-8-8Z',
  },
  { shade: 'dark', path: 'M298 129q13 0 13 10t-13 10', strokeWidth: 4 },
  { shade: 'light', path: 'M124 110H236Q234 144 202 154V160H158V154Q126 144 124 110Z' },
  { shade: 'middle', path: 'M134 121H226M56 140l5 8M69 138l5 9M82 140l4 8', strokeWidth: 2.5 },
  {
    shade: 'light',
    path: 'M158 98C148 84 168 76 158 60M180 98C168 80 192 68 180 46M202 98C192 84 212 76 202 60',
    strokeWidth: 5,
    opacity: 0.85,
  },
];

export const ACCOMMODATION_SCENE: Scene = [
  { shade: 'light', path: 'M304 18a15 15 0 1 0 15 22a13 13 0 0 1-15-22Z' },
  ...SNOWY_PEAKS,
  HILLS,
  GROUND,
  { shade: 'dark', path: 'M124 154V116H116L160 78 176 92V80H185V100L192 106H240L254 126H246V154Z' },
  {
    shade: 'light',
    path: 'M135 122h15v15h-15ZM166 122h16v32h-16ZM154 98h12v12h-12ZM200 130h13v12h-13ZM221 130h13v12h-13Z',
  },
  { shade: 'middle', path: 'M166 154H182L204 180H158Z' },
  {
    shade: 'dark',
    path: 'M40 140V156M60 139V155M80 138V154M100 138V154M34 146 108 143',
    strokeWidth: 2.5,
  },
];

export const CAMPSITE_SCENE: Scene = [
  SUN_RIGHT,
  ...SNOWY_PEAKS,
  HILLS,
  GROUND,
  { shade: 'dark', path: 'M160 98H220L262 160H118Z' },
  { shade: 'light', path: 'M160 98 200 160H120Z' },
  { shade: 'middle', path: 'M160 118 176 160H144Z' },
  { shade: 'dark', path: 'M160 98 94 161M220 98 286 161', strokeWidth: 1.5 },
];

export const FUEL_SCENE: Scene = [
  SUN_LEFT,
  TABLE_MOUNTAINS,
  HILLS,
  GROUND,
  {
    shade: 'dark',
    path: 'M40 180 152 122H162L170 180ZM232 160V96q0-7 7-7h30q7 0 7 7v64h5v6H227v-6Z',
  },
  { shade: 'light', path: 'M110 177 122 163M130 154 138 144M144 137 149 131', strokeWidth: 2.5 },
  { shade: 'light', path: 'M240 98h28v20H240ZM254 128q8 10 8 14a8 8 0 0 1-16 0q0-4 8-14Z' },
  { shade: 'dark', path: 'M276 128q9 0 9 9v7a6 6 0 0 0 12 0V110L287 99', strokeWidth: 3.5 },
];

export const MUSEUM_SCENE: Scene = [
  SUN_LEFT,
  TABLE_MOUNTAINS,
  HILLS,
  GROUND,
  {
    shade: 'dark',
    path: 'M52 156Q74 140 84 120L114 90 144 116 180 76 216 116 246 90 276 120Q286 140 308 156Z',
  },
  {
    shade: 'light',
    path: 'M92 156V124L114 101 136 124V156ZM153 156V120L180 88 207 120V156ZM224 156V124L246 101 268 124V156Z',
  },
  {
    shade: 'near',
    path: 'M173 132h14v24h-14ZM175 108h10v12h-10ZM100 130h11v13h-11ZM117 130h11v13h-11ZM232 130h11v13h-11ZM249 130h11v13h-11Z',
  },
  { shade: 'dark', path: 'M180 78V62h10', strokeWidth: 2 },
];

export const TOWN_SCENE: Scene = [
  SUN_RIGHT,
  TABLE_MOUNTAINS,
  HILLS,
  GROUND,
  { shade: 'light', path: 'M160 154V88h22v34h38v32ZM40 154V128H86v26ZM284 154V130h42v24Z' },
  {
    shade: 'dark',
    path: 'M157 88 171 50 185 88ZM182 106h32l10 17H182ZM35 129 46 113H80L91 129ZM279 131 289 116H321L331 131ZM100 154V120L123 100 146 120V154ZM232 154V124L252 106 272 124V154Z',
  },
  {
    shade: 'near',
    path: 'M166 154V140a5 5 0 0 1 10 0v14ZM167 97h8v12h-8ZM190 131h7v12h-7ZM205 131h7v12h-7ZM48 135h10v10H48ZM68 135h10v10H68ZM291 136h9v10h-9ZM309 136h9v10h-9Z',
  },
  { shade: 'light', path: 'M108 126h10v11h-10ZM128 126h10v11h-10ZM246 126h12v12h-12Z' },
];
