import type { Runtime } from '@grain/reader';
import { createTicketReader } from '@grain/reader/bundled';
import { NativeModules } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import type { Photo, PhotoReader } from './photo';

/* eslint-disable @typescript-eslint/no-require-imports -- these modules bind native code as they load, and Metro closes
   the app when a late `require` throws. So each binding is tried first, where a failure only means manual entry. */
function runtime(): Runtime {
  if (!('OrtApi' in globalThis)) NativeModules.Onnxruntime.install();
  if (!('OrtApi' in globalThis)) throw new Error('ONNX Runtime did not install');
  return require('onnxruntime-react-native') as Runtime;
}

function pixels(): typeof import('./phone-pixels') {
  for (const name of ['ImageFactory', 'ImageLoaderFactory', 'ImageUtils'])
    NitroModules.createHybridObject(name);
  return require('./phone-pixels');
}

const models = (): typeof import('./phone-models') => require('./phone-models');
/* eslint-enable @typescript-eslint/no-require-imports */

const bundled = createTicketReader<Photo>({
  runtime: async () => runtime(),
  loadModel: async (name) => models().loadModel(name),
  decodeImage: async (photo) => pixels().decodeImage(photo),
});

export const reader: PhotoReader = {
  warmUp: () => bundled.warmUp(),
  read: (photo, options) => bundled.read(photo, options),
  learn: (photo, saved, hints) => bundled.learn(photo, saved, hints),
  readPage: (photo) => bundled.readPage(photo),

  crop: async (photo, corners, turns) => pixels().encodeJpeg(await bundled.straighten(photo, corners, turns)),
};
