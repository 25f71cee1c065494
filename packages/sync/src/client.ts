import type { AuthService } from './accounts/auth-service';
import type { Api, Farm } from './api';
import type { Flags } from './monitoring/flags';
import type { Telemetry } from './monitoring/telemetry';
import type { PhotoStore } from './photos/photo-store';
import type { RecordStore } from './records/record-store';

export interface OpenFarm {
  records: RecordStore;
  photos: PhotoStore;
  /** Syncs records and photos now, without waiting out a backoff: for when the signal or the app comes back. */
  sync(): Promise<void>;
  close(): void;
}

/** The device's side of one server. */
export interface Client {
  serverUrl: string;
  auth: AuthService;
  api: Api;
  flags: Flags;
  telemetry: Telemetry;
  /** The signed-in person's farms as last fetched, or `null` if they never were. Needs no signal. */
  knownFarms(): Promise<Farm[] | null>;
  /** Fetches and remembers the signed-in person's farms. */
  fetchFarms(): Promise<Farm[]>;
  /** Resolves from the device's storage alone, and then keeps syncing until it is closed. */
  openFarm(farmId: string): Promise<OpenFarm>;
}
