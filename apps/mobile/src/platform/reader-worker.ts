/** The browser's reader, off the page's thread. scripts/build-reader.mts bundles it, since Metro cannot. */
import { createTicketReader, READ_SIDE_PX, ReadError, type ReadErrorCode, type Runtime } from '@grain/reader';
import * as ort from 'onnxruntime-web/wasm';

import { blankCanvas, drawPhoto, jpegOf } from './canvas';
import type { Photo, PhotoReader } from './photo';

export interface Call {
  id: number;
  method: keyof PhotoReader;
  args: unknown[];
}
export type Reply = { id: number } & ({ value: unknown } | { failure: ReadErrorCode });

// Left alone, the runtime would fetch its WebAssembly from a public host.
ort.env.wasm.wasmPaths = new URL('.', import.meta.url).href;

const bundled = createTicketReader<Photo>({
  runtime: async () => ort as unknown as Runtime,
  loadModel: async (name) => new URL(`${name}.onnx`, import.meta.url).href,
  async decodeImage(photo) {
    const context = await drawPhoto(photo, READ_SIDE_PX);
    const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    return { data: new Uint8Array(data.buffer), width, height, format: 'RGBA' };
  },
});

const reader: PhotoReader = {
  ...bundled,
  async crop(photo, corners, turns) {
    const { data, width, height } = await bundled.straighten(photo, corners, turns);
    const context = blankCanvas(width, height);
    context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
    return jpegOf(context);
  },
};

async function answer({ id, method, args }: Call): Promise<Reply> {
  try {
    return { id, value: await Reflect.apply(reader[method], reader, args) };
  } catch (error) {
    return { id, failure: error instanceof ReadError ? error.code : 'unavailable' };
  }
}

// One at a time, so that two photos are never in memory together.
let turn = Promise.resolve();
self.onmessage = ({ data }: MessageEvent<Call>) => {
  turn = turn.then(async () => self.postMessage(await answer(data)));
};
