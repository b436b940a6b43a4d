import type { Server } from '@varda/server/create-server';

export function addSampleMails(_server: Server): void {}
