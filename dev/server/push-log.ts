import type { Server } from '@varda/server/create-server';

export function addPushLog(_server: Server): void {}
