import { ALPHABET } from '../src/text/alphabet';
import { foldBlocks, takeGrey } from './fold';
import { FLOAT, Graph, UINT8 } from './graph';
import { copyNetwork, type Network, type Rewrite } from './network';
import { barePaper } from './pixel-graphs';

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
  const blur = graph.input('blur', FLOAT, [1, 1, 3, 3]);
  // Ink is measured against the paper beside it, which takes out shadows and the paper's colour.
  const paper = graph.op('Add', [barePaper(graph, line, 11), graph.scalar(1)]);
  const ink = graph.op('Conv', [graph.op('Div', [graph.op('Sub', [paper, line]), paper]), blur], {
    pads: [1, 1, 1, 1],
  });
  const darkest = graph.op('Add', [graph.op('ReduceMax', [ink]), graph.scalar(0.03)]);
  const input = graph.op('Sub', [
    graph.scalar(0.8),
    graph.op('Mul', [ink, graph.op('Div', [graph.scalar(1.7), darkest])]),
  ]);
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
