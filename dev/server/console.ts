import type { Server } from '@varda/server/create-server';

export function addConsole(_server: Server): void {}
