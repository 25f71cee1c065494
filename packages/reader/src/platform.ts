import type { Pixels } from './photo';

/** The files that `npm run build -w @grain/reader` writes to `models/`, each as NAME.onnx. */
export const MODEL_NAMES = ['prepare', 'warp', 'detect', 'recognise', 'straighten'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export interface Tensor {
  readonly dims: readonly number[];
  readonly data: unknown;
}

export interface Session {
  run(feeds: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

export interface SessionOptions {
  intraOpNumThreads?: number;
  graphOptimizationLevel: 'all';
  enableCpuMemArena: false;
  enableMemPattern: false;
  logSeverityLevel: 3;
}

/** The part of onnxruntime-node, -web and -react-native that the reader uses. Pass the module itself. */
export interface Runtime {
  Tensor: {
    new (type: 'float32', data: Float32Array, dims: readonly number[]): Tensor;
    new (type: 'uint8', data: Uint8Array, dims: readonly number[]): Tensor;
  };
  InferenceSession: {
    create(pathOrUrl: string, options: SessionOptions): Promise<Session>;
  };
}

/** All that differs between a phone, a browser and Node. */
export interface ReaderPlatform<Photo> {
  /** Called at the first read, so that a runtime which fails to load means manual entry and not a crash. */
  runtime(): Promise<Runtime>;
  /** Where the runtime finds a model: a file's path, or its address in a browser. */
  loadModel(name: ModelName): Promise<string>;
  /** Decodes natively, to at most `READ_SIDE_PX`. */
  decodeImage(photo: Photo): Promise<Pixels>;
  /** Left out, the runtime chooses. */
  threads?: number;
}
