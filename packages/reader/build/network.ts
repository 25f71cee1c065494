import proto from 'onnx-proto';
import { FLOAT, type Graph, type Node, type Weights } from './graph';

/** A published model, opened for rewriting. */
export class Network {
  readonly opset: number;
  readonly input: string;
  readonly nodes: Node[];
  private readonly constants = new Map<string, proto.onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    const model = proto.onnx.ModelProto.decode(bytes);
    const nodes = model.graph!.node as Node[];
    this.opset = Number(model.opsetImport[0]!.version);
    this.input = model.graph!.input![0]!.name!;
    this.nodes = nodes.filter((node) => node.opType !== 'Constant');
    for (const node of nodes) {
      if (node.opType === 'Constant') this.constants.set(node.output[0]!, node.attribute![0]!.t!);
    }
  }

  constant(name: string): proto.onnx.ITensorProto | undefined {
    return this.constants.get(name);
  }

  weights(name: string): Weights {
    const { dims, rawData, floatData } = this.constants.get(name)!;
    const values = rawData?.length ? new Float32Array(Uint8Array.from(rawData).buffer) : floatData!;
    // Training left thousands of weights so small that many processors take a slow path for them.
    return {
      dims: dims!.map(Number),
      values: Float32Array.from(values, (value) => (Math.abs(value) < 1e-15 ? 0 : value)),
    };
  }

  /** Whether the nodes from `start` on are of these types. */
  runs(start: number, types: string[]): boolean {
    return types.every((type, offset) => this.nodes[start + offset]?.opType === type);
  }

  /** The one constant among a node's inputs. */
  operand(index: number): Weights {
    return this.weights(this.nodes[index]!.input.find((name) => this.constants.has(name))!);
  }
}

/** Writes what takes the place of the nodes from `index` on, and says how many they were. */
export type Rewrite = (
  index: number,
  valueOf: (name: string) => string,
) => { value: string; count: number } | null;

/** Copies a network into a graph, fed by `input`, and answers its result. */
export function copyNetwork(network: Network, graph: Graph, input: string, rewrites: Rewrite[]): string {
  const values = new Map([[network.input, input]]);
  const copyConstant = (name: string): string => {
    const tensor = network.constant(name)!;
    if (tensor.dataType !== FLOAT) return graph.constant(tensor);
    const weights = network.weights(name);
    return graph.floats(weights.values, weights.dims);
  };
  const valueOf = (name: string): string => values.get(name) ?? copyConstant(name);
  let result = input;
  for (let index = 0; index < network.nodes.length;) {
    const node = network.nodes[index]!;
    let step: ReturnType<Rewrite> = null;
    for (const rewrite of rewrites) step ??= rewrite(index, valueOf);
    step ??= { value: graph.copy(node, node.input.map(valueOf)), count: 1 };
    index += step.count;
    values.set(network.nodes[index - 1]!.output[0]!, (result = step.value));
  }
  return result;
}
