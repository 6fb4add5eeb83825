declare module "*.tflite" {
  /** The ID of the file in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
