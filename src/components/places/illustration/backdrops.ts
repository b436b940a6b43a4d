import type { Scene, Shape } from './scene';

export const SUN_LEFT: Shape = {
  shade: 'light',
  path: 'M44 38a14 14 0 1 0 28 0a14 14 0 1 0-28 0',
  opacity: 0.85,
};

export const SUN_RIGHT: Shape = {
  shade: 'light',
  path: 'M292 32a13 13 0 1 0 26 0a13 13 0 1 0-26 0',
  opacity: 0.85,
};

export const SNOWY_PEAKS: Scene = [
  {
    shade: 'far',
    path: 'M0 104 38 76 66 92 122 42 168 88 196 70 214 80 252 52 306 98 334 84 360 100V180H0Z',
  },
  {
    shade: 'light',
    path: 'M122 42 143 63 133 60 126 70 117 60 108 66 100 62ZM252 52 272 69 261 67 254 74 247 65 233 66Z',
    opacity: 0.85,
  },
];

export const TABLE_MOUNTAINS: Shape = {
  shade: 'far',
  path: 'M0 88 26 84 48 66H112L140 94 186 100 222 72 236 60H300L326 82 360 90V180H0Z',
};

export const HILLS: Shape = {
  shade: 'middle',
  path: 'M0 122Q48 100 108 116T232 116T360 110V180H0Z',
};

export const GROUND: Shape = { shade: 'near', path: 'M0 152Q90 142 180 146T360 148V180H0Z' };
