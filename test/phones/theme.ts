import { readFileSync } from 'node:fs';
import { Uniwind } from 'uniwind';

// Metro compiles global.css and jest doesn't, so the light theme's colours are read from it here.
const [lightTheme] = /@variant light \{[^}]+/.exec(readFileSync('src/global.css', 'utf8'))!;
const colors = [...lightTheme.matchAll(/(--[\w-]+): (#\w+)/g)].map(([, name, color]) => [
  name,
  color,
]);
Uniwind.updateCSSVariables('light', Object.fromEntries(colors));
