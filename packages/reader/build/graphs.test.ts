import { expect, test } from 'vitest';
import { nodePlatform } from '../src/node';
import type { Session } from '../src/platform';
import { published } from './build-models';
import { shrinkHead } from './detect-graph';
import { foldBlocks, takeGrey } from './fold';
import { FLOAT, Graph } from './graph';
import { copyNetwork, Network } from './network';

const runtime = await nodePlatform().runtime();

async function run(
  model: Uint8Array,
  grey: Float32Array,
  channels: number,
  size: number[],
): Promise<Float32Array> {
  const create = runtime.InferenceSession.create as unknown as (
    bytes: Uint8Array,
    options: object,
  ) => Promise<Session>;
  const session = await create(model, { intraOpNumThreads: 1, logSeverityLevel: 3 });
  const data = Float32Array.from({ length: channels * grey.length }, (_, at) => grey[at % grey.length]!);
  const outputs = await session.run({ x: new runtime.Tensor('float32', data, [1, channels, ...size]) });
  return Object.values(outputs)[0]!.data as Float32Array;
}

test.each([
  ['ch_PP-OCRv4_det_infer.onnx', [96, 160], [1, 1, 'rows', 'columns']],
  ['ch_PP-OCRv4_rec_infer.onnx', [48, 160], [1, 'frames', 6625]],
] as const)('rewriting %s changes no result', async (name, size, dims) => {
  const original = published(name);
  const network = new Network(original);
  const graph = new Graph(network.opset);
  const rewrites = [takeGrey(network, graph), foldBlocks(network, graph), shrinkHead(network, graph)];
  const result = copyNetwork(network, graph, graph.input('x', FLOAT, [1, 1, ...size]), rewrites);
  graph.output('y', name.includes('det') ? graph.op('Sigmoid', [result]) : result, FLOAT, [...dims]);

  // A row of strokes and rings, which the detector takes for print.
  const grey = Float32Array.from({ length: size[0] * size[1] }, (_, at) => {
    const [x, y] = [(at % size[1]) % 22, Math.floor(at / size[1]) - 24];
    return Math.abs(Math.hypot(x - 7, y * 0.7) - 5) < 1.2 || (Math.abs(x - 17) < 1.2 && Math.abs(y) < 9)
      ? -1
      : 1;
  });
  const [before, after] = [
    await run(original, grey, 3, [...size]),
    await run(graph.encode(), grey, 1, [...size]),
  ];
  expect(before.some((odds) => odds > 0.5)).toBe(true);
  expect(before.reduce((most, odds, at) => Math.max(most, Math.abs(odds - after[at]!)), 0)).toBeLessThan(
    0.002,
  );
});
