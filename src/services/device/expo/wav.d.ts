declare module '*.wav' {
  /** Metro's asset registry id. */
  const assetId: number;
  export default assetId;
}
