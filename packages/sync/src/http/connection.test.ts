import { expect, test } from 'vitest';
import { createClient } from '../client';
import { grant, SERVER, testDevice, USER } from '../testing/test-device';
import { Unreachable } from './errors';

test('a download that ends early with no error is not taken for the file, nor cached', async () => {
  const { device, files, answer } = testDevice();
  const client = await createClient(device, SERVER);
  answer(grant());
  await client.auth.signIn({ email: USER.email, password: 'password' });
  const { photos } = await client.openFarm('farm', { live: false });
  const sent = (length: number) =>
    new Response(new Uint8Array(length), {
      headers: { 'content-type': 'image/jpeg', 'content-length': '100' },
    });

  answer(sent(50), sent(50), sent(100));
  await expect(client.api.download('farm', 'export.zip')).rejects.toThrow(Unreachable);
  await expect(photos.load({ kind: 'ticket', id: 't1' })).rejects.toThrow(Unreachable);
  expect(files.size).toBe(0);
  expect(await photos.load({ kind: 'ticket', id: 't1' })).toHaveLength(100);
});
