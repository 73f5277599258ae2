/** Metro bundles a model as an asset and hands over its number. */
declare module '*.onnx' {
  const asset: number;
  export default asset;
}
