import './testing/phone';

import path from 'node:path';

import { ReadError, WHOLE_PHOTO } from '@grain/reader';
import { NativeModules } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import sharp from 'sharp';

import { openPhoto, storedJpeg } from './photos';
import { reader } from './reader';
import { cacheFile, FIXTURES, uriOf } from './testing/files';
import { heldImages } from './testing/images';
import { fatalErrors } from './testing/late-require';
import { linkOnnxruntime } from './testing/onnxruntime';

const CLEAR_CORN = path.join(FIXTURES, 'clear-corn.jpg');
const measure = (jpeg: Uint8Array) => sharp(Buffer.from(jpeg)).metadata();

test.each([
  ['is not linked', undefined],
  ['does not install', { install: () => false }],
])('when the runtime %s the app stays open, and a read asks for manual entry', async (_, native) => {
  NativeModules.Onnxruntime = native;
  const photo = await openPhoto({ uri: uriOf(CLEAR_CORN) });
  await expect(reader.read(photo)).rejects.toMatchObject({ code: 'unavailable' });
});

afterEach(() => expect(fatalErrors).toEqual([]));

describe('with the runtime linked', () => {
  beforeAll(linkOnnxruntime);
  afterEach(() => expect(heldImages.size).toBe(0));

  test('an image library that is not linked fails the read, and not the app', async () => {
    const link = jest.mocked(NitroModules.createHybridObject).mockImplementation(() => {
      throw new Error('It has not been registered in the Nitro Modules HybridObjectRegistry');
    });
    await expect(reader.read(await openPhoto({ uri: uriOf(CLEAR_CORN) }))).rejects.toThrow(ReadError);
    link.mockReset();
  });

  test('a 12-megapixel photo turned by EXIF is read, and stored upright at 1600 px', async () => {
    const large = await sharp(CLEAR_CORN).resize(4000).toBuffer();
    const turned = await sharp(large).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
    const photo = await openPhoto({ uri: cacheFile(turned) });
    expect(await measure(await storedJpeg(photo))).toMatchObject({ width: 1600, height: 1200 });

    const reading = await reader.read(photo, { crop: 'find' });
    expect(reading).toMatchObject({
      ticketNo: '9428688',
      grossLbs: 43_180,
      tareLbs: 10_620,
      quarterTurns: 0,
    });
    const cropped = await measure(await reader.crop(photo, reading.corners, reading.quarterTurns));
    expect(cropped).toMatchObject({ format: 'jpeg', width: 1600 });
    expect(cropped.height).toBeLessThan(1000);
  });

  test('a yellow carbon copy stays yellow, whatever the decoder calls its bytes', async () => {
    const yellow = [240, 200, 60];
    const [r, g, b] = yellow;
    const paper = await sharp({ create: { width: 64, height: 48, channels: 3, background: { r, g, b } } })
      .png()
      .toBuffer();
    const jpeg = await reader.crop(await openPhoto({ uri: cacheFile(paper) }), WHOLE_PHOTO, 0);
    const { channels } = await sharp(Buffer.from(jpeg)).stats();
    expect(channels.map(({ mean }) => mean)).toEqual(yellow.map((level) => expect.closeTo(level, -1)));
  });

  test('a file that is no photo, or too large a one, is refused in words', async () => {
    await expect(openPhoto({ uri: cacheFile(Buffer.from('notes')) })).rejects.toThrow(/isn't a photo/);
    await expect(openPhoto({ uri: uriOf(CLEAR_CORN), width: 12_000, height: 9000 })).rejects.toThrow(
      /108 megapixels/,
    );
  });
});
