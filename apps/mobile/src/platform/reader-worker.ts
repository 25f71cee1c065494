/** The browser's reader, off the page's thread. scripts/build-reader.mts bundles it, since Metro cannot. */
import { READ_SIDE_PX, ReadError, type Runtime } from '@grain/reader';
import { createTicketReader } from '@grain/reader/bundled';
import { expose } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';

import { blankCanvas, drawPhoto, jpegOf } from './canvas';
import type { Photo, PhotoReader } from './photo';

// Left alone, the runtime would fetch its WebAssembly from a public host.
ort.env.wasm.wasmPaths = new URL('.', import.meta.url).href;
if (self.name === 'one thread') ort.env.wasm.numThreads = 1;

const bundled = createTicketReader<Photo>({
  runtime: async () => ort as unknown as Runtime,
  loadModel: async (name) => new URL(`${name}.onnx`, import.meta.url).href,
  async decodeImage(photo) {
    const context = await drawPhoto(photo, READ_SIDE_PX);
    const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    return { data: new Uint8Array(data.buffer), width, height, format: 'RGBA' };
  },
});

let turn: Promise<unknown> = Promise.resolve();

/** One at a time, so that two photos are never in memory together. Only a failure's code crosses to the page. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = turn.then(work);
  turn = result.catch(() => undefined);
  return result.catch((error: unknown) =>
    Promise.reject(error instanceof ReadError ? error.code : 'unavailable'),
  );
}

expose({
  warmUp: () => inTurn(() => bundled.warmUp()),
  read: (photo, options) => inTurn(() => bundled.read(photo, options)),
  learn: (photo, saved, hints) => inTurn(() => bundled.learn(photo, saved, hints)),
  readPage: (photo) => inTurn(() => bundled.readPage(photo)),
  crop: (photo, corners, turns) =>
    inTurn(async () => {
      const { data, width, height } = await bundled.straighten(photo, corners, turns);
      const context = blankCanvas(width, height);
      context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
      return jpegOf(context);
    }),
} satisfies PhotoReader);
