import { SECOND_MS } from '@varda/core/clock';
import type { Settings } from '../settings.ts';

export interface CapMessageReference {
  sender: string;
  identifier: string;
  sent: string;
}

/** The Icelandic Met Office's API. Each method returns the unvalidated body, or rejects. */
export interface MetOffice {
  fetchQuakeEvents(startTime: Date): Promise<unknown>;
  fetchActiveCapReferences(): Promise<unknown>;
  fetchCapMessage(reference: CapMessageReference): Promise<unknown>;
}

type MetOfficeSettings = Pick<
  Settings,
  'MET_OFFICE_URL' | 'MET_OFFICE_QUAKES_VERSION' | 'MET_OFFICE_WARNINGS_VERSION'
>;

const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;
/** About 100,000 events. A large swarm has 6,000 in 48 hours. */
export const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const MAX_ATTEMPTS = 2;

/** `size_max` defaults to 7, which would omit the strongest quakes. */
const QUAKE_FILTERS = { size_min: -3, size_max: 10, system: 'seiscomp' };

export function createMetOffice(
  settings: MetOfficeSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS
): MetOffice {
  async function sendRequest(
    path: string,
    apiVersion: string,
    params?: object
  ): Promise<{ status: number; data: unknown }> {
    const { default: axios, isAxiosError } = await import('axios');
    for (let attempt = 1; ; attempt++) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await axios.get(settings.MET_OFFICE_URL + path, {
          params,
          signal,
          headers: { accept: 'application/json', 'x-vi-api-version': apiVersion },
          maxContentLength: MAX_RESPONSE_BYTES,
        });
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        const status = error.response?.status ?? 0;
        const isClientError = status >= 400 && status < 500;
        if (!isClientError && attempt < MAX_ATTEMPTS) continue;
        const reason = signal.aborted ? `timed out after ${timeoutMs} ms` : error.message;
        throw new Error(`Met Office GET ${path}: ${reason}`);
      }
    }
  }

  return {
    async fetchQuakeEvents(startTime) {
      const params = { start_time: startTime.toISOString(), ...QUAKE_FILTERS };
      return (await sendRequest('/quakes/events', settings.MET_OFFICE_QUAKES_VERSION, params)).data;
    },
    async fetchActiveCapReferences() {
      const path = '/cap/capbroker/active/category/all';
      const { status, data } = await sendRequest(path, settings.MET_OFFICE_WARNINGS_VERSION);
      return status === 204 ? [] : data;
    },
    async fetchCapMessage({ sender, identifier, sent }) {
      const segments = ['sender', sender, 'identifier', identifier, 'sent', sent, 'json'];
      const path = `/cap/capbroker/${segments.map(encodeURIComponent).join('/')}`;
      return (await sendRequest(path, settings.MET_OFFICE_WARNINGS_VERSION)).data;
    },
  };
}
