import { foldBlocks, takeGrey } from './fold';
import { FLOAT, Graph, UINT8 } from './graph';
import { copyNetwork, type Network, type Rewrite } from './network';
import { barePaper } from './pixel-graphs';

const HEAD = ['ConvTranspose', 'Add', 'BatchNormalization', 'Relu', 'ConvTranspose', 'Add', 'Sigmoid'];
const PRINT_ODDS = 0.3;

/**
 * The head doubles the map twice with 2 × 2 transposed convolutions. Each is a pointwise convolution
 * onto four times the channels, so the same result can be had at a sixteenth of the pixels. Answers logits.
 */
export function shrinkHead(network: Network, graph: Graph): Rewrite {
  return (index, valueOf) => {
    if (!network.runs(index, HEAD)) return null;
    const first = network.operand(index).values;
    const firstBias = network.operand(index + 1).values;
    const norm = network.nodes[index + 2]!;
    const [gain, offset, mean, variance] = norm.input.slice(1).map((name) => network.weights(name).values);
    const epsilon = norm.attribute!.find(({ name }) => name === 'epsilon')!.f!;
    const second = network.operand(index + 4).values;
    const width = firstBias.length;

    const widen = new Float32Array(4 * width * width);
    const widenBias = new Float32Array(4 * width);
    const place = new Float32Array(16 * 4 * width);
    for (let quarter = 0; quarter < 4; quarter++) {
      for (let channel = 0; channel < width; channel++) {
        const wide = quarter * width + channel;
        const scale = gain![channel]! / Math.sqrt(variance![channel]! + epsilon);
        widenBias[wide] = (firstBias[channel]! - mean![channel]!) * scale + offset![channel]!;
        for (let from = 0; from < width; from++) {
          widen[wide * width + from] = first[(from * width + channel) * 4 + quarter]! * scale;
        }
        for (let part = 0; part < 4; part++) {
          const pixel = ((quarter >> 1) * 2 + (part >> 1)) * 4 + (quarter & 1) * 2 + (part & 1);
          place[pixel * 4 * width + wide] = second[channel * 4 + part]!;
        }
      }
    }
    const features = valueOf(network.nodes[index]!.input[0]!);
    const wide = graph.op('Conv', [
      features,
      graph.floats(widen, [4 * width, width, 1, 1]),
      graph.floats(widenBias),
    ]);
    const bias = graph.floats(new Float32Array(16).fill(network.operand(index + 5).values[0]!));
    const pixels = graph.op('Conv', [
      graph.op('Relu', [wide]),
      graph.floats(place, [16, 4 * width, 1, 1]),
      bias,
    ]);
    return { value: graph.op('DepthToSpace', [pixels], { blocksize: 4 }), count: HEAD.length };
  };
}

/** A grey page, its sides multiples of 32, to a mask that is 1 along the core of each line of print. */
export function detectGraph(network: Network): Graph {
  const graph = new Graph(network.opset);
  const page = graph.input('page', FLOAT, [1, 1, 'rows', 'columns']);
  const small = graph.op('MaxPool', [page], { kernel_shape: [4, 4], strides: [4, 4] });
  const paper = graph.op('Resize', [barePaper(graph, small), graph.floats([]), graph.floats([1, 1, 4, 4])], {
    mode: 'nearest',
  });
  const evenlyLit = graph.op('Div', [page, graph.op('Add', [paper, graph.scalar(4)])]);
  const input = graph.op('Sub', [graph.op('Mul', [evenlyLit, graph.scalar(6)]), graph.scalar(4)]);
  const rewrites = [takeGrey(network, graph), foldBlocks(network, graph), shrinkHead(network, graph)];
  const logits = copyNetwork(network, graph, input, rewrites);
  const isPrint = graph.op('Greater', [logits, graph.scalar(Math.log(PRINT_ODDS / (1 - PRINT_ODDS)))]);
  graph.output('mask', graph.op('Cast', [isPrint], { to: UINT8 }), UINT8, [1, 1, 'rows', 'columns']);
  return graph;
}
