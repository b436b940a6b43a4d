import type { ChildProcess } from 'node:child_process';
import type { Server } from '@varda/server/create-server';

/** Ties the API and Expo together, so that neither outlives the other. */
export function together(server: Server, expo: ChildProcess): Pick<Server, 'close'> {
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  return {
    close() {
      expo.kill();
      return server.close();
    },
  };
}
