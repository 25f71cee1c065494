import { readFileSync } from 'node:fs';
import { FORMAT } from '@grain/ledger';
import { expect, it } from 'vitest';
import { createClient } from '../client';
import { SERVER, testDevice } from '../testing/test-device';
import { NewerStoreError } from './store-format';

// Each fixture is a device's whole storage as that format's app left it. None is ever made again.
it.each([1])('opens a device store of format %i', async (format) => {
  const fixture = JSON.parse(
    readFileSync(new URL(`../testing/fixtures/store-format-${format}.json`, import.meta.url), 'utf8'),
  );
  const { device, values, files, requests } = testDevice();
  for (const [key, value] of Object.entries<string>(fixture.values)) values.set(key, value);
  for (const [path, bytes] of Object.entries<number[]>(fixture.files))
    files.set(path, Uint8Array.from(bytes));
  for (const [key, value] of Object.entries<string>(fixture.secrets)) await device.secrets.write(key, value);

  const client = await createClient(device, SERVER);
  const { records, photos, sync } = await client.openFarm(fixture.farmId, { live: false });

  expect(await client.knownFarms()).toMatchObject([{ name: 'North Field' }]);
  expect(await records.farm.get('bins', 'bin')).toMatchObject({ currentBu: 7000 });
  expect(records.refused).toMatchObject([{ command: { input: { changes: { name: 'Hopper' } } } }]);
  expect(await photos.load({ kind: 'ticket', id: 'unsent' })).toHaveLength(3);
  await sync();
  expect(await records.farm.get('bins', 'bin')).toMatchObject({ currentBu: 7000 });
  expect(['sent', 'unsent'].map((id) => records.isPending('tickets', id))).toEqual([false, true]);
  expect(requests[0]?.body).toMatchObject({ commands: [{ name: 'ticket.save', input: { id: 'unsent' } }] });
});

it('refuses storage that a newer app wrote', async () => {
  const { device, values } = testDevice();
  values.set('format', String(FORMAT + 1));
  await expect(createClient(device, SERVER)).rejects.toBeInstanceOf(NewerStoreError);
});
