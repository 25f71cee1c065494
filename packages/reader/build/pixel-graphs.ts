import { FLOAT, Graph, INT64, UINT8 } from './graph';

/** The first with GridSample. */
const OPSET = 16;

/** A morphological closing: the paper with its print wiped off, and its edges and shadows in place. */
export function barePaper(graph: Graph, image: string): string {
  const lightest = (of: string): string =>
    graph.op('MaxPool', [of], { kernel_shape: [3, 3], pads: [1, 1, 1, 1] });
  return graph.op('Neg', [lightest(graph.op('Neg', [lightest(image)]))]);
}

/**
 * Where to sample. Column c of row r lies at `tops[c] + rows[r] × drops[c]`, in homogeneous coordinates,
 * which covers a page in perspective and a bent line of print alike.
 */
function sampleGrid(graph: Graph): string {
  const tops = graph.input('tops', FLOAT, [3, 1, 'columns']);
  const drops = graph.input('drops', FLOAT, [3, 1, 'columns']);
  const rows = graph.input('rows', FLOAT, ['rows', 1]);
  const points = graph.op('Add', [tops, graph.op('Mul', [rows, drops])]);
  const part = (from: number, to: number): string =>
    graph.op('Slice', [points, graph.ints([from]), graph.ints([to]), graph.ints([0])]);
  const places = graph.op('Transpose', [graph.op('Div', [part(0, 2), part(2, 3)])], { perm: [1, 2, 0] });
  return graph.op('Unsqueeze', [places, graph.ints([0])]);
}

function sample(graph: Graph, image: string): string {
  return graph.op('GridSample', [image, sampleGrid(graph)], { mode: 'bilinear', padding_mode: 'border' });
}

/** The photo as planes of red, green and blue. `channels` says which byte of a pixel holds each. */
function planes(graph: Graph, photo: string, channels: string): string {
  const bytes = graph.op('Gather', [graph.op('Transpose', [photo], { perm: [2, 0, 1] }), channels], {
    axis: 0,
  });
  return graph.op('Unsqueeze', [graph.op('Cast', [bytes], { to: FLOAT }), graph.ints([0])]);
}

function photoInputs(graph: Graph): { photo: string; channels: string } {
  return {
    photo: graph.input('photo', UINT8, ['height', 'width', 'bytes']),
    channels: graph.op('Cast', [graph.input('channels', UINT8, [3])], { to: INT64 }),
  };
}

/** The step in colour across each pixel, positive where it gets lighter. Ratios, so shade does not weaken it. */
function edges(graph: Graph, logColour: string, kernel: number[]): string {
  const perChannel = graph.floats([...kernel, ...kernel, ...kernel], [3, 1, 3, 3]);
  const padded = graph.op('Pad', [logColour, graph.ints([0, 0, 1, 1, 0, 0, 1, 1])], { mode: 'edge' });
  const steps = graph.op('Conv', [padded, perChannel], { group: 3 });
  const light = graph.op('ReduceMean', [steps], { axes: [1] });
  const hue = graph.op('ReduceL2', [graph.op('Sub', [steps, light])], { axes: [1] });
  return graph.op('Add', [light, graph.op('Mul', [graph.op('Sign', [light]), hue])]);
}

/** A photo to grey at full and half size, and a thumbnail's edges. */
export function prepareGraph(): Graph {
  const graph = new Graph(OPSET);
  const { photo, channels } = photoInputs(graph);
  const shrink = graph.input('shrink', FLOAT, [3]);
  const byPlane = graph.op('Transpose', [photo], { perm: [2, 0, 1] });
  const plane = (colour: number, weight: number): string => {
    const bytes = graph.op('Gather', [byPlane, graph.op('Gather', [channels, graph.ints([colour])])], {
      axis: 0,
    });
    return graph.op('Mul', [graph.op('Cast', [bytes], { to: FLOAT }), graph.scalar(weight)]);
  };
  // Blue is left out: it is the noisiest channel, and the one in which yellow paper and blue ink look alike.
  const grey = graph.op('Unsqueeze', [graph.op('Add', [plane(0, 0.4), plane(1, 0.6)]), graph.ints([0])]);
  graph.output('grey', grey, FLOAT, [1, 1, 'height', 'width']);
  const half = graph.op('AveragePool', [grey], { kernel_shape: [2, 2], strides: [2, 2] });
  graph.output('half', half, FLOAT, [1, 1, 'halfHeight', 'halfWidth']);

  const small = planes(graph, graph.op('Resize', [photo, '', shrink], { mode: 'nearest' }), channels);
  const thumbnail = graph.op('AveragePool', [small], { kernel_shape: [3, 3], strides: [3, 3] });
  const logColour = graph.op('Log', [graph.op('Add', [barePaper(graph, thumbnail), graph.scalar(12)])]);
  const size = [1, 1, 'smallHeight', 'smallWidth'];
  graph.output(
    'across',
    edges(
      graph,
      logColour,
      [-1, 0, 1, -2, 0, 2, -1, 0, 1].map((n) => n / 4),
    ),
    FLOAT,
    size,
  );
  graph.output(
    'down',
    edges(
      graph,
      logColour,
      [-1, -2, -1, 0, 0, 0, 1, 2, 1].map((n) => n / 4),
    ),
    FLOAT,
    size,
  );
  return graph;
}

export function warpGraph(): Graph {
  const graph = new Graph(OPSET);
  const grey = graph.input('grey', FLOAT, [1, 1, 'height', 'width']);
  graph.output('warped', sample(graph, grey), FLOAT, [1, 1, 'rows', 'columns']);
  return graph;
}

/** The same warp in colour, to opaque RGBA bytes. */
export function straightenGraph(): Graph {
  const graph = new Graph(OPSET);
  const { photo, channels } = photoInputs(graph);
  const rounded = graph.op('Round', [sample(graph, planes(graph, photo, channels))]);
  const opaque = graph.op('Pad', [rounded, graph.ints([0, 0, 0, 0, 0, 1, 0, 0]), graph.scalar(255)]);
  const bytes = graph.op('Transpose', [graph.op('Cast', [opaque], { to: UINT8 })], { perm: [0, 2, 3, 1] });
  graph.output('pixels', bytes, UINT8, [1, 'rows', 'columns', 4]);
  return graph;
}
