import type { Server } from '@varda/server/create-server';

/** Stands in for one outside service, and brings the dev routes that steer or show it. */
export interface StandIn<Service> {
  service: Service;
  attach(server: Server): void | Promise<void>;
}

/** The options of every dev route. */
export const OPEN = { config: { access: 'guest' }, logLevel: 'warn' } as const;
