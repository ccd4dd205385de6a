export interface PhotoPicker {
  requestPermission(): Promise<boolean>;
  /** Resolves to the URIs of at most `maxCount` temporary image files; empty when cancelled. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
