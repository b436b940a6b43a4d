import { GROUND, HILLS, SNOWY_PEAKS, SUN_LEFT, SUN_RIGHT, TABLE_MOUNTAINS } from './backdrops';
import type { Scene } from './scene';

export const WATERFALL_SCENE: Scene = [
  SUN_RIGHT,
  { shade: 'far', path: 'M0 52 52 26 96 44 150 22 214 48 252 38 360 70V180H0Z' },
  { shade: 'middle', path: 'M0 62 60 52 140 56H222L290 60 360 76V180H0Z' },
  { shade: 'far', path: 'M0 148H360V180H0Z' },
  { shade: 'light', path: 'M150 56Q180 50 210 56Q217 96 218 148H142Q143 96 150 56Z' },
  {
    shade: 'far',
    path: 'M160 68 157 108M172 84V128M184 64V100M196 92 198 126M204 68 206 84',
    strokeWidth: 2,
  },
  {
    shade: 'near',
    path: 'M0 72 46 64 104 68 116 92 112 118 128 152 60 162 0 160ZM360 88 316 76 258 74 246 98 250 122 234 152 300 162 360 160Z',
  },
  {
    shade: 'middle',
    path: 'M36 84V116M58 78V128M80 86V110M96 100V136M272 90V124M294 98V138M318 92V116',
    strokeWidth: 2,
    opacity: 0.6,
  },
  {
    shade: 'light',
    path: 'M116 154a12 12 0 0 1 17-13a15 15 0 0 1 28-3a19 19 0 0 1 36 0a15 15 0 0 1 29 3a12 12 0 0 1 18 13Z',
  },
  { shade: 'light', path: 'M140 162H176M190 162H222M160 171H204', strokeWidth: 2, opacity: 0.8 },
  { shade: 'dark', path: 'M0 146Q50 146 84 164T124 180H0ZM360 150Q310 150 280 168T246 180H360Z' },
];

export const HOT_SPRING_SCENE: Scene = [
  SUN_LEFT,
  TABLE_MOUNTAINS,
  HILLS,
  { shade: 'near', path: 'M0 136Q90 120 180 124T360 132V180H0Z' },
  {
    shade: 'far',
    path: 'M66 148C66 134 130 130 184 130S298 136 298 150 232 170 178 170 66 162 66 148Z',
  },
  {
    shade: 'sky',
    path: 'M100 148C100 140 146 137 184 137S264 141 264 150 216 162 180 162 100 157 100 148Z',
  },
  {
    shade: 'light',
    path: 'M144 138C128 118 160 106 144 86S142 64 148 58M182 142C162 114 202 100 182 72S180 40 188 30M220 138C204 118 236 106 220 86S218 68 223 62',
    strokeWidth: 8,
    opacity: 0.85,
  },
  {
    shade: 'dark',
    path: 'M22 170 32 150 54 144 72 156 78 170ZM82 176 88 166 104 164 112 176ZM276 172 286 154 308 148 326 158 332 172ZM304 140 310 132 324 131 330 140Z',
  },
];

export const HIDDEN_GEM_SCENE: Scene = [
  { shade: 'light', path: 'M164 92a22 22 0 1 0 44 0a22 22 0 1 0-44 0' },
  { shade: 'far', path: 'M0 112 120 96 160 114 204 102 260 116 360 104V180H0Z' },
  {
    shade: 'middle',
    path: 'M0 30 84 38 112 58 120 92 142 112 156 130H214L232 106 244 70 270 48 360 34V180H0Z',
  },
  {
    shade: 'light',
    path: 'M176 130H196C186 140 222 146 214 158S226 174 240 180H146C132 168 184 160 178 150S164 138 176 130Z',
    opacity: 0.85,
  },
  {
    shade: 'near',
    path: 'M0 8 48 18 72 48 76 90 100 118 108 150 130 180H0ZM360 14 318 26 294 58 288 100 266 128 262 156 250 180H360Z',
  },
  {
    shade: 'dark',
    path: 'M0 84 24 96 36 134 62 156 70 180H0ZM360 96 338 108 328 142 304 160 298 180H360Z',
  },
  {
    shade: 'light',
    path: 'M152 24q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12ZM216 36q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8ZM190 14q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5Z',
  },
];

export const VIEWPOINT_SCENE: Scene = [
  SUN_LEFT,
  ...SNOWY_PEAKS,
  HILLS,
  { shade: 'sky', path: 'M0 140Q70 126 150 130T260 140V180H0Z' },
  { shade: 'light', path: 'M38 146H82M50 155H72M110 144H140M96 164H132', strokeWidth: 2 },
  { shade: 'near', path: 'M360 122 300 126H226L216 140 202 148 196 166 178 180H360Z' },
  {
    shade: 'dark',
    path: 'M360 146 310 152 276 168 262 180H360ZM257 82a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0M257 90H268L269 108H256ZM268 91h4q3 0 3 4v9h-7Z',
  },
  { shade: 'dark', path: 'M259 107 257 125M266 107 268 125M258 93 245 86', strokeWidth: 4 },
  { shade: 'near', path: 'M168 36q6-5 11 1q5-6 11-1M196 24q4-4 8 1q4-5 8-1', strokeWidth: 1.5 },
];

export const HIKE_SCENE: Scene = [
  SUN_RIGHT,
  ...SNOWY_PEAKS,
  { shade: 'middle', path: 'M0 128 60 104 112 116 196 84 268 118 316 106 360 120V180H0Z' },
  { shade: 'near', path: 'M0 140Q80 124 170 142T360 136V180H0Z' },
  {
    shade: 'light',
    path: 'M132 180C150 162 226 160 216 146S160 134 172 120 208 106 196 88C214 108 180 114 180 123S230 130 232 146 186 168 184 180Z',
    opacity: 0.85,
  },
  {
    shade: 'dark',
    path: 'M0 164Q50 152 112 180H0ZM66 104h5V166H66ZM52 108H90L98 115 90 122H52ZM84 126H50L43 132 50 138H84ZM282 168 290 156 306 154 316 168ZM250 136h3v16h-3ZM158 112h2v11h-2Z',
  },
];

export const COAST_SCENE: Scene = [
  SUN_RIGHT,
  { shade: 'far', path: 'M0 112H360V180H0ZM0 50 90 58 132 72 150 112H0Z' },
  { shade: 'middle', path: 'M0 126H360V180H0Z' },
  {
    shade: 'near',
    path: 'M0 40 52 44 88 58 96 92 112 112 118 136H0ZM186 132 192 96 200 88 203 66 212 90 218 132ZM232 132 238 104 246 92 252 110 256 132ZM270 132 276 114 284 132Z',
  },
  {
    shade: 'middle',
    path: 'M22 62V118M40 72V126M58 64V110M76 84V124',
    strokeWidth: 2,
    opacity: 0.6,
  },
  { shade: 'light', path: 'M0 132Q70 128 130 140T250 150T360 158V180H0Z' },
  { shade: 'dark', path: 'M0 134Q60 134 120 148T240 160T360 170V180H0Z' },
  { shade: 'light', path: 'M180 133H224M230 133H290M300 120H330M306 143H340', strokeWidth: 2 },
  { shade: 'near', path: 'M140 36q6-5 11 1q5-6 11-1M172 24q4-4 8 1q4-5 8-1', strokeWidth: 1.5 },
];

export const CAIRN_SCENE: Scene = [
  SUN_LEFT,
  ...SNOWY_PEAKS,
  HILLS,
  GROUND,
  {
    shade: 'dark',
    path: 'M232 160q-4-16 10-17h48q12 2 8 17ZM241 141q-3-14 9-15h32q10 2 7 15ZM249 124q-2-13 8-14h18q8 2 6 14ZM256 108q-1-13 9-13t9 13ZM44 168 52 158 68 157 76 168Z',
  },
  {
    shade: 'near',
    path: 'M140 134q-1-7 4-7h14q5 0 4 7ZM144 126q0-6 4-6h6q4 0 4 6ZM147 119q0-6 4-6t4 6Z',
  },
];
