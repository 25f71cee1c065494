import { ALPHABET, TAPS } from '../src/text/alphabet';
import { foldBlocks, takeGrey } from './fold';
import { FLOAT, Graph, UINT8 } from './graph';
import { copyNetwork, type Network, type Rewrite } from './network';

/** In grey levels. Keeps the grain of blank paper from being stretched into print. */
const LEAST_CONTRAST = 5;

const PUNCTUATION: Record<string, string> = {
  '。': '.',
  '·': '.',
  '、': ',',
  '—': '-',
  一: '-',
  '’': "'",
  井: '#',
};

/** Cuts the head from 6,625 classes to ASCII. The full-width forms that the model likes count as their ASCII twins. */
function asciiHead(network: Network, graph: Graph, keys: string[]): Rewrite {
  const kept = ['', ...keys, ' ']
    .map((key, from) => ({ from, to: ALPHABET.indexOf(PUNCTUATION[key] ?? key.normalize('NFKC')) }))
    .filter(({ to }) => to >= 0);
  return (index, valueOf) => {
    if (!network.runs(index, ['MatMul', 'Add', 'Softmax'])) return null;
    const { dims, values } = network.operand(index);
    const [features, classes] = dims as [number, number];
    if (classes !== keys.length + 2) throw new Error('The list of characters does not fit the recogniser');
    const bias = network.operand(index + 1).values;
    const weights = Array.from({ length: features }, (_, row) =>
      kept.map(({ from }) => values[row * classes + from]!),
    );
    const product = graph.op('MatMul', [
      valueOf(network.nodes[index]!.input[0]!),
      graph.floats(weights.flat(), [features, kept.length]),
    ]);
    const logits = graph.op('Add', [product, graph.floats(kept.map(({ from }) => bias[from]!))]);
    const merge = kept.flatMap(({ to }) => ALPHABET.map((_, at) => Number(at === to)));
    const odds = graph.op('Softmax', [logits], { axis: 2 });
    return {
      value: graph.op('MatMul', [odds, graph.floats(merge, [kept.length, ALPHABET.length])]),
      count: 3,
    };
  };
}

/** The export pools exactly three rows, which fixes a line at 48 pixels. The model was trained on 32 to 64. */
function anyHeight(network: Network, graph: Graph): Rewrite {
  return (index, valueOf) => {
    if (!network.runs(index, ['AveragePool'])) return null;
    const row = graph.op('ReduceMean', [valueOf(network.nodes[index]!.input[0]!)], { axes: [2] });
    return { value: graph.op('AveragePool', [row], { kernel_shape: [1, 2], strides: [1, 2] }), count: 1 };
  };
}

/** A grey line of print to the odds of each character, for every 8 pixels of its width. */
export function recogniseGraph(network: Network, keys: string[]): Graph {
  const graph = new Graph(network.opset);
  const line = graph.input('line', FLOAT, [1, 1, 'rows', 'columns']);
  const taps = graph.input('taps', FLOAT, [TAPS]);
  const [white, black] = [graph.input('white', FLOAT, [1]), graph.input('black', FLOAT, [1])];
  const filter = (image: string, shape: number[], pads: number[]): string =>
    graph.op('Conv', [image, graph.op('Reshape', [taps, graph.ints([1, 1, ...shape])])], { pads });
  // Measured from the mean, so that the zeros with which a convolution pads are a middling grey.
  const level = graph.op('Sub', [line, graph.op('ReduceMean', [line])]);
  const across = filter(level, [1, TAPS], [0, TAPS >> 1, 0, TAPS >> 1]);
  const soft = filter(across, [TAPS, 1], [TAPS >> 1, 0, TAPS >> 1, 0]);
  const [lightest, darkest] = [graph.op('ReduceMax', [soft]), graph.op('ReduceMin', [soft])];
  const contrast = graph.op('Add', [graph.op('Sub', [lightest, darkest]), graph.scalar(LEAST_CONTRAST)]);
  const gain = graph.op('Div', [graph.op('Sub', [white, black]), contrast]);
  const input = graph.op('Add', [graph.op('Mul', [graph.op('Sub', [soft, lightest]), gain]), white]);
  const odds = copyNetwork(network, graph, input, [
    takeGrey(network, graph),
    foldBlocks(network, graph),
    anyHeight(network, graph),
    asciiHead(network, graph, keys),
  ]);
  graph.output('odds', odds, FLOAT, [1, 'frames', ALPHABET.length]);
  const best = graph.op('ArgMax', [odds], { axis: 2, keepdims: 0 });
  graph.output('best', graph.op('Cast', [best], { to: UINT8 }), UINT8, [1, 'frames']);
  return graph;
}
