import { createClient } from '@grain/sync';

import { device } from '@/platform/device';

import { chosenServer, farmsOpenedKey, readPreference } from './preferences';

/** Sends what waits in each of the signed-in person's farms, with no screen. Beside a running app it is as a second tab. */
export async function sendUnsentWork(): Promise<void> {
  const client = await createClient(device, await chosenServer());
  const user = client.auth.session?.user;
  if (!user) return;
  for (const { id } of (await readPreference(farmsOpenedKey(client.serverUrl, user))) ?? []) {
    const farm = await client.openFarm(id, { live: false });
    try {
      if (farm.records.status.waiting + farm.photos.status.waiting > 0) await farm.sync();
    } finally {
      farm.close();
    }
  }
}
