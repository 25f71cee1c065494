/**
 * The native half of onnxruntime-react-native, on onnxruntime-node's binding. The package's own JavaScript runs above
 * it, and the real models below.
 */
import { NativeModules } from 'react-native';

import { BUNDLE } from './files';

interface Tensor {
  type: 'float32' | 'uint8';
  data: Float32Array | Uint8Array;
  dims: number[];
}

const ARRAYS = { float32: Float32Array, uint8: Uint8Array };
let TensorClass: new (type: string, data: unknown, dims: number[]) => Tensor;

function mapTensors(tensors: Record<string, Tensor>, change: (tensor: Tensor) => Tensor) {
  return Object.fromEntries(Object.entries(tensors).map(([name, tensor]) => [name, change(tensor)]));
}

function createInferenceSession() {
  const session = new (require('onnxruntime-node/dist/binding').binding.InferenceSession)();
  const described = (names: string[]) => names.map((name) => ({ name, isTensor: false }));
  return {
    // The path is used as given, with no URL decoding.
    async loadModel(path: unknown, options: object) {
      if (typeof path !== 'string') throw new Error('From a buffer, the session options would be dropped');
      if (path.startsWith(BUNDLE)) throw new Error('A model inside the app’s bundle cannot be loaded');
      session.loadModel(path, options);
    },
    get inputMetadata() {
      return described(session.inputNames);
    },
    get outputMetadata() {
      return described(session.outputNames);
    },
    async run(feeds: Record<string, Tensor>, fetches: object) {
      // A tensor is read from the start of its buffer, whatever its byteOffset.
      const fromStart = mapTensors(feeds, ({ type, data, dims }) => {
        return { type, dims, data: new ARRAYS[type](data.buffer as ArrayBuffer, 0, data.length) };
      });
      const outputs = session.run(fromStart, fetches, {});
      return mapTensors(
        outputs,
        ({ type, data, dims }) => new TensorClass(type, new ARRAYS[type](data), [...dims]),
      );
    },
  };
}

/** Until this is called the module is not linked, and importing the package throws. */
export function linkOnnxruntime(): void {
  NativeModules.Onnxruntime = {
    install() {
      Reflect.set(globalThis, 'OrtApi', {
        listSupportedBackends: () => [{ name: 'cpu' }],
        initOrtOnce: (_logLevel: number, tensorClass: typeof TensorClass) => (TensorClass = tensorClass),
        createInferenceSession,
      });
    },
  };
}
