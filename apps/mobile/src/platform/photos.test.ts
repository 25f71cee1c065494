import './testing/phone';

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { addressOf, deleteWorkingPhotos, openPhoto, pickPhotos } from './photos';
import { cacheFile, FIXTURES, pathOf } from './testing/files';

jest.mock('expo-image-picker', () => ({
  // As androidx's PickMultipleVisualMedia does.
  async launchImageLibraryAsync({ selectionLimit }: { selectionLimit: number }) {
    if (require('react-native').Platform.OS === 'android' && selectionLimit > 100)
      throw new Error('Max items must be less or equals MediaStore.getPickImagesMaxLimit()');
    return { assets: [{ uri: 'file:///picked.jpg' }] };
  },
}));

test('the library opens for several photos', async () => {
  expect(await pickPhotos({ several: true })).toHaveLength(1);
});

test('an original goes when the next photo is opened, and every working copy at the next start', async () => {
  const jpeg = readFileSync(path.join(FIXTURES, 'clear-corn.jpg'));
  const uris = ['Camera', 'Elsewhere', 'ImagePicker'].map((folder) => cacheFile(jpeg, folder));
  for (const uri of [...uris]) uris.push((await openPhoto({ uri })).uri);
  uris.push(addressOf(jpeg));
  const left = () => uris.filter((uri) => existsSync(pathOf(uri)));
  expect(left()).toEqual(uris.slice(1));
  deleteWorkingPhotos();
  expect(left()).toEqual([uris[1]]);
});
