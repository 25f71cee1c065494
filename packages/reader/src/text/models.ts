import { MODEL_NAMES, type ModelName, type ReaderPlatform, type Session, type Tensor } from '../platform';

export interface Values<Data extends Float32Array | Uint8Array = Float32Array> {
  data: Data;
  dims: readonly number[];
}
type Bytes = Values<Uint8Array>;

export function vector(values: readonly number[]): Values {
  return { data: Float32Array.from(values), dims: [values.length] };
}

/** See `sampleGrid` in the build. */
export type Grid = { tops: Values; drops: Values; rows: Values };

interface Signatures {
  prepare: [
    { photo: Bytes; channels: Bytes; shrink: Values },
    Record<'grey' | 'half' | 'across' | 'down', Values>,
  ];
  warp: [{ grey: Values } & Grid, { warped: Values }];
  straighten: [{ photo: Bytes; channels: Bytes } & Grid, { pixels: Bytes }];
  detect: [{ page: Values }, { mask: Bytes }];
  recognise: [Record<'line' | 'taps' | 'white' | 'black', Values>, { odds: Values; best: Bytes }];
}

export type RunModel = <Name extends ModelName>(
  name: Name,
  feeds: Signatures[Name][0],
) => Promise<Signatures[Name][1]>;

/** Every line has a width of its own, so memory that is kept for one seldom fits the next, and only piles up. */
const OPTIONS = {
  graphOptimizationLevel: 'all',
  enableCpuMemArena: false,
  enableMemPattern: false,
  logSeverityLevel: 3,
} as const;

export async function loadModels(platform: Omit<ReaderPlatform<never>, 'decodeImage'>): Promise<RunModel> {
  const runtime = await platform.runtime();
  const threads = platform.threads ? { intraOpNumThreads: platform.threads } : {};
  const sessions = new Map<ModelName, Session>();
  for (const name of MODEL_NAMES) {
    const options = { ...threads, ...OPTIONS };
    sessions.set(name, await runtime.InferenceSession.create(await platform.loadModel(name), options));
  }

  function tensor({ data, dims }: Values<Float32Array | Uint8Array>): Tensor {
    // On phones a tensor ignores a view's offset and would read the wrong data, so each gets a whole buffer.
    const whole = data.byteLength === data.buffer.byteLength;
    if (data instanceof Float32Array) return new runtime.Tensor('float32', whole ? data : data.slice(), dims);
    return new runtime.Tensor('uint8', whole ? data : new Uint8Array(data), dims);
  }

  return async (name, feeds) => {
    const tensors = Object.fromEntries(Object.entries(feeds).map(([key, values]) => [key, tensor(values)]));
    return (await sessions.get(name)!.run(tensors)) as unknown as Signatures[typeof name][1];
  };
}
