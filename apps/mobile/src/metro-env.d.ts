/// <reference types="expo/types/metro-require" />

// Metro resolves an asset import to an ID in its asset registry.

declare module "*.onnx" {
  const assetId: number;
  export default assetId;
}
