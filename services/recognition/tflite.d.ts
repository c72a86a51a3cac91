/** Metro bundles a model as an asset, which `Asset.fromModule` resolves. */
declare module '*.tflite' {
  const asset: number | string;
  export default asset;
}
