import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Server } from '@varda/server/create-server';
import { APP_PORT } from './app-url.ts';
import { OPEN } from './stand-in.ts';

const FILES = [
  { path: '/dev', name: 'index.html', type: 'text/html' },
  { path: '/dev/console.css', name: 'console.css', type: 'text/css' },
  { path: '/dev/console.js', name: 'console.js', type: 'text/javascript' },
];

export function addConsole({ api }: Server): void {
  for (const { path, name, type } of FILES) {
    const filePath = createRequire(import.meta.url).resolve(`@varda/dev/console/${name}`);
    api.get(path, OPEN, async (_request, reply) => {
      const text = await readFile(filePath, 'utf8');
      // The API's own policy asks for HTTPS, which a dev server on the local network lacks.
      reply.header('content-security-policy', "default-src 'self'; img-src data:");
      return reply.type(`${type}; charset=utf-8`).send(text.replaceAll('{{appPort}}', APP_PORT));
    });
  }
}
