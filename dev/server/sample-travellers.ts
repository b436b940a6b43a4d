import type { Server } from '@varda/server/create-server';

export async function addSampleTravellers(_server: Server): Promise<void> {}
