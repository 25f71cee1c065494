import { createTicketReader, type Runtime } from '@grain/reader';

import type { Photo, PhotoReader } from './photo';

/* eslint-disable @typescript-eslint/no-require-imports -- these modules bind native code as they load, so each is
   required at its first use: a failure then means manual entry, and not a crash at start. */
const runtime = (): Runtime => require('onnxruntime-react-native') as Runtime;
const models = (): typeof import('./phone-models') => require('./phone-models');
const pixels = (): typeof import('./phone-pixels') => require('./phone-pixels');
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

  crop: async (photo, corners, turns) => pixels().encodeJpeg(await bundled.straighten(photo, corners, turns)),
};
