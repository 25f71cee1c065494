import { expect, it } from 'vitest';
import { Namespace } from '../device/namespace';
import { testDevice } from '../testing/test-device';
import { ViewedPhotos } from './viewed-photos';

const picture = { jpeg: new Uint8Array(100), etag: null };

function setUp() {
  const { device, files } = testDevice();
  return { files, viewed: new ViewedPhotos(device, new Namespace(device.storage, 'viewed/'), 250) };
}

it('stays within its bound by dropping the photo that was seen longest ago', async () => {
  const { viewed, files } = setUp();
  await viewed.write('a', picture);
  await viewed.write('b', picture);
  await viewed.read('a');
  await viewed.write('c', picture);
  expect([...files.keys()]).toEqual(['viewed/a.jpg', 'viewed/c.jpg']);
  expect(await viewed.read('b')).toBeNull();
});

it('does not show a file that a crash cut short', async () => {
  const { viewed, files } = setUp();
  await viewed.write('a', picture);
  files.set('viewed/a.jpg', new Uint8Array(40));
  expect(await viewed.read('a')).toBeNull();
});
