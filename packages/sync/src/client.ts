import type { AuthService, User } from './accounts/auth-service';
import { ServerAuth } from './accounts/server-auth';
import { Api, type Farm } from './api';
import type { Device } from './device/device';
import { segmentOf, Namespace } from './device/namespace';
import { checkStoreFormat } from './device/store-format';
import { Connection } from './http/connection';
import { signedOut } from './http/errors';
import { Flags } from './monitoring/flags';
import { Telemetry } from './monitoring/telemetry';
import { openFarm, type OpenFarm, type OpenFarmOptions } from './open-farm';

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
  openFarm(farmId: string, options?: OpenFarmOptions): Promise<OpenFarm>;
}

/** Needs no signal. Rejects with `NewerStoreError` if a newer app wrote this device's storage. */
export async function createClient(device: Device, address: string): Promise<Client> {
  const serverUrl = address.trim().replace(/\/+$/, '');
  const connection = new Connection(device, serverUrl);
  const namespace = new Namespace(device.storage, `${segmentOf(serverUrl)}/`);
  const [auth, flags] = await Promise.all([
    ServerAuth.open(connection, device.secrets),
    Flags.open(connection, namespace),
    checkStoreFormat(device.storage),
  ]);

  // A person's things go by their address, not their id: one whose account was lost in a restore signs up again and finds them.
  function signedIn(): { user: User; own: Namespace } {
    if (!auth.session) throw signedOut();
    const { user } = auth.session;
    return { user, own: namespace.under(`people/${segmentOf(user.email.toLowerCase())}`) };
  }

  return {
    serverUrl,
    auth,
    api: new Api(auth.sender()),
    flags,
    telemetry: new Telemetry(device, namespace.under('events'), auth.sender()),
    knownFarms: async () => signedIn().own.readJson<Farm[]>('farms'),
    async fetchFarms() {
      const { user, own } = signedIn();
      const farms = await new Api(auth.sender(user.id)).farms();
      await own.writeJson('farms', farms);
      return farms;
    },
    async openFarm(farmId, options) {
      const { user, own } = signedIn();
      return openFarm(device, own.under(segmentOf(farmId)), { send: auth.sender(user.id), farmId }, options);
    },
  };
}
