import type { Context } from './context.ts';
import type { Api } from './http/api.ts';
import type { Sweep } from './jobs/sweeps.ts';

/** What one domain adds to the server. */
export interface Feature {
  /** Registers routes, and `onReady` or `onClose` hooks for whatever else the domain runs. */
  routes?(api: Api, context: Context): void | Promise<void>;
  /** Loads what would otherwise delay the domain's first request. No request may depend on it. */
  preload?(context: Context): Promise<unknown>;
  sweeps?: Sweep[];
}
