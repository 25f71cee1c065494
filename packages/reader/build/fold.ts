import type { Graph, Weights } from './graph';
import type { Network, Rewrite } from './network';

const SCALED_CONV = ['Conv', 'Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div'];
const ACTIVATED_CONV = [...SCALED_CONV, ...HARD_SWISH, 'Mul', 'Add'];

interface Affine {
  scale: number;
  shift: number;
}
const UNCHANGED: Affine = { scale: 1, shift: 0 };

/**
 * PP-LCNet follows each convolution with eight passes over its output: a learnt scale and shift,
 * hard-swish spelt out in four steps, and another scale and shift. This folds
 * the scales and shifts into the weights, which changes no result.
 */
export function foldBlocks(network: Network, graph: Graph): Rewrite {
  /** A scale and shift that the next convolution has yet to apply. */
  let owed = UNCHANGED;
  const affineAt = (index: number): Affine => ({
    scale: network.operand(index).values[0]!,
    shift: network.operand(index + 1).values[0]!,
  });
  const isBlock = (index: number): boolean =>
    network.runs(index, SCALED_CONV) && network.constant(network.nodes[index + 1]!.input[0]!) !== undefined;
  const perChannel = (value: string, channels: number, { scale, shift }: Affine): string => {
    const each = (fill: number): string => graph.floats(new Float32Array(channels).fill(fill));
    return graph.op('BatchNormalization', [value, each(scale), each(shift), each(0), each(1)], {
      epsilon: { float: 0 },
    });
  };

  return (index, valueOf) => {
    if (!isBlock(index)) return null;
    const conv = network.nodes[index]!;
    const kernel = network.weights(conv.input[1]!);
    const bias = network.weights(conv.input[2]!).values;
    foldInto(kernel, bias, owed, affineAt(index + 1));
    owed = UNCHANGED;
    const sum = graph.copy(conv, [
      valueOf(conv.input[0]!),
      graph.floats(kernel.values, kernel.dims),
      graph.floats(bias),
    ]);
    if (!network.runs(index, ACTIVATED_CONV)) return { value: sum, count: SCALED_CONV.length };

    const gate = graph.op('HardSigmoid', [sum], { alpha: { float: 1 / 6 }, beta: { float: 0.5 } });
    const swished = graph.op('Mul', [sum, gate]);
    const count = ACTIVATED_CONV.length;
    const after = affineAt(index + count - 2);
    // A shift cannot be folded into a padded convolution: its border would see the shift too.
    const nextIsPointwise =
      isBlock(index + count) && network.weights(network.nodes[index + count]!.input[1]!).dims[2] === 1;
    if (!nextIsPointwise) return { value: perChannel(swished, bias.length, after), count };
    owed = after;
    return { value: swished, count };
  };
}

function foldInto(kernel: Weights, bias: Float32Array, before: Affine, after: Affine): void {
  const size = kernel.values.length / bias.length;
  bias.forEach((offset, channel) => {
    const row = kernel.values.subarray(channel * size, (channel + 1) * size);
    const total = row.reduce((sum, weight) => sum + weight, 0);
    bias[channel] = (offset + before.shift * total) * after.scale + after.shift;
    row.set(row.map((weight) => weight * before.scale * after.scale));
  });
}

/** Makes the first convolution take one grey channel in place of three equal ones. */
export function takeGrey(network: Network, graph: Graph): Rewrite {
  return (index, valueOf) => {
    if (index > 0) return null;
    const conv = network.nodes[0]!;
    const { dims, values } = network.weights(conv.input[1]!);
    const area = dims[2]! * dims[3]!;
    const summed = new Float32Array(values.length / 3);
    values.forEach((weight, at) => (summed[Math.floor(at / (3 * area)) * area + (at % area)]! += weight));
    const kernel = graph.floats(summed, [dims[0]!, 1, dims[2]!, dims[3]!]);
    return { value: graph.copy(conv, [valueOf(conv.input[0]!), kernel]), count: 1 };
  };
}
