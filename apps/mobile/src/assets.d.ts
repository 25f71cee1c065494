// Metro gives each bundled file a number, which expo-asset resolves.
declare module '*.onnx' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}
