import type { Clock } from '@varda/core/clock';
import type { SocialProvider } from '@/services/account/social-provider';
import type { Sql } from '@/services/db/database';
import type { MapProvider } from '@/services/maps/map-provider';
import type { PhotoProvider } from '@/services/photos/photo-provider';
import type { LocationProvider } from '@/services/position/location-provider';
import type { AlertProvider } from '@/services/push/alert-provider';

export interface Conditions {
  online: boolean;
  /** On mobile data, or another network that may cost money. */
  metered: boolean;
  /** The app is on screen. */
  foreground: boolean;
}

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Passes something on to another app. */
export interface Handover {
  /** A web page, a `tel:` number or the maps app. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Deletes the temporary copy that `shareFile` leaves on the device. */
  deleteSharedFiles(): void;
}

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Device {
  apiUrl: string;
  /** The data controller: whoever runs the server at `apiUrl`. */
  operator: { name: string; email: string };
  clock: Clock;
  newId(): string;
  languages(): (string | null)[];
  openDatabase(): Promise<Sql>;
  /** Reports the present conditions, then each change. */
  watchConditions(listener: (change: Partial<Conditions>) => void): void;
  secrets: SecretStore;
  handover: Handover;
  location: LocationProvider;
  maps: MapProvider;
  alerts: AlertProvider;
  social: SocialProvider;
  photos: PhotoProvider;
}
