import type { Server } from '@varda/server/create-server';

export function addBaseMap(_server: Server): void {}
