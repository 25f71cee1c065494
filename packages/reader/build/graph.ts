import proto from 'onnx-proto';

const { onnx } = proto;
const { AttributeType } = onnx.AttributeProto;
export const { FLOAT, UINT8, INT64 } = onnx.TensorProto.DataType;

export type Node = proto.onnx.INodeProto & { opType: string; input: string[]; output: string[] };
export interface Weights {
  dims: number[];
  values: Float32Array;
}
type Attributes = Record<string, number | number[] | string | { float: number }>;

function attribute([name, value]: [string, Attributes[string]]): proto.onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function port(name: string, elemType: number, dims: (number | string)[]): proto.onnx.IValueInfoProto {
  const dim = dims.map((size) => (typeof size === 'number' ? { dimValue: size } : { dimParam: size }));
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

/** An ONNX graph being written, node by node. Values are known by their names. */
export class Graph {
  private readonly nodes: Node[] = [];
  private readonly constants = new Map<string, proto.onnx.ITensorProto>();
  private readonly inputs: proto.onnx.IValueInfoProto[] = [];
  private readonly outputs: proto.onnx.IValueInfoProto[] = [];
  private names = 0;

  constructor(private readonly opset: number) {}

  input(name: string, type: number, dims: (number | string)[]): string {
    this.inputs.push(port(name, type, dims));
    return name;
  }

  output(name: string, value: string, type: number, dims: (number | string)[]): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push(port(name, type, dims));
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    return this.copy({ opType, attribute: Object.entries(attributes).map(attribute) }, input);
  }

  /** Adds another model's node, with new inputs. */
  copy(node: Pick<Node, 'opType' | 'attribute'>, input: string[]): string {
    const name = `v${this.names++}`;
    this.nodes.push({ opType: node.opType, attribute: node.attribute, input, output: [name] });
    return name;
  }

  constant(tensor: proto.onnx.ITensorProto): string {
    const name = `c${this.names++}`;
    this.constants.set(name, { ...tensor, name });
    return name;
  }

  floats(values: ArrayLike<number>, dims: number[] = [values.length]): string {
    return this.constant({
      dataType: FLOAT,
      dims,
      rawData: new Uint8Array(Float32Array.from(values).buffer),
    });
  }

  scalar(value: number): string {
    return this.floats([value], []);
  }

  ints(values: number[]): string {
    return this.constant({ dataType: INT64, dims: [values.length], int64Data: values });
  }

  encode(): Uint8Array {
    const graph = {
      name: 'reader',
      node: this.nodes,
      initializer: [...this.constants.values()],
      input: this.inputs,
      output: this.outputs,
    };
    const opsetImport = [{ domain: '', version: this.opset }];
    return onnx.ModelProto.encode({ irVersion: 8, opsetImport, graph }).finish();
  }
}
