import type { Server } from '@varda/server/create-server';

export function addDevPosition(_server: Server): void {}
